import BookOpen from 'lucide-react-native/icons/book-open';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { concernNames } from '@/components/score/wording';
import { BrandCard } from '@/components/settings/BrandCard';
import { ConfirmRow } from '@/components/settings/ConfirmRow';
import { SavedDataSection } from '@/components/settings/SavedDataSection';
import { isDamage, StorageBanners } from '@/components/status/StorageBanners';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/InfoRow';
import { Page, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { LANGUAGES } from '@/domain/language';
import { useConcerns } from '@/hooks/useConcerns';
import type { ScreenProps } from '@/navigation/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { discardDamaged } from '@/store/persistence';
import { languageChosen } from '@/store/preferences';

const LANGUAGE_OPTIONS = ['device', ...LANGUAGES] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector((state) => state.preferences.language);
  const hasDamage = useAppSelector((state) => state.storage.problems.some(isDamage));
  return (
    <Screen title={t('settings.title')}>
      <Page>
        <StorageBanners isInSettings />
        {hasDamage && (
          <Card>
            <ConfirmRow action="discard" onConfirm={() => dispatch(discardDamaged())} />
          </Card>
        )}
        <BrandCard />
        <Section title={t('settings.scores')}>
          <Card>
            <LinkRow
              icon={SlidersHorizontal}
              title={t('criteria.title')}
              detail={concernNames(t, useConcerns())}
              onPress={() => navigation.navigate('Criteria')}
            />
            <Divider />
            <LinkRow
              icon={BookOpen}
              title={t('method.title')}
              detail={t('settings.methodDetail')}
              onPress={() => navigation.navigate('Method')}
            />
          </Card>
        </Section>
        <Section title={t('settings.language')}>
          <ChoiceChips
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            selected={language ?? 'device'}
            labelOf={(option) => t(`settings.languageName.${option}`)}
            onSelect={(option) => dispatch(languageChosen(option === 'device' ? null : option))}
          />
        </Section>
        <SavedDataSection />
        <AppText variant="caption" ink="secondary" isCentred>
          {t('settings.privacy')}
        </AppText>
      </Page>
    </Screen>
  );
}
