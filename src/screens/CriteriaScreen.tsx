import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConcernCard } from '@/components/settings/ConcernCard';
import { StorageBanners } from '@/components/status/StorageBanners';
import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { Page, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CONCERNS } from '@/domain/scoring/constants';

export function CriteriaScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('criteria.title')}>
      <Page>
        <StorageBanners />
        <AppText ink="secondary">{t('criteria.intro')}</AppText>
        {CONCERNS.map((concern) => (
          <ConcernCard key={concern} concern={concern} />
        ))}
        <Section title={t('criteria.goodToKnow')}>
          <InfoRow
            tone="neutral"
            icon={ArrowUpDown}
            title={t('criteria.replacesTitle')}
            detail={t('criteria.replaces')}
          />
          <InfoRow
            tone="neutral"
            icon={ShieldCheck}
            title={t('criteria.privateTitle')}
            detail={t('criteria.private')}
          />
        </Section>
      </Page>
    </Screen>
  );
}
