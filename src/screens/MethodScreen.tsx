import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Credits } from '@/components/method/Credits';
import { MatchingTopics } from '@/components/method/MatchingTopics';
import { ScoringTopics } from '@/components/method/ScoringTopics';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Page, Screen } from '@/components/ui/Screen';

export function MethodScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('method.title')}>
      <Page>
        <Card>
          <InfoRow
            icon={Stethoscope}
            title={t('method.disclaimerTitle')}
            detail={t('method.disclaimer')}
          />
        </Card>
        <ScoringTopics />
        <MatchingTopics />
        <Credits />
      </Page>
    </Screen>
  );
}
