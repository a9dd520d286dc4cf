import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Ground, Page } from '@/components/ui/Screen';

export function NoKeyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Ground>
      <Page isCentred>
        <EmptyState icon={KeyRound} title={t('start.noKeyTitle')} detail={t('start.noKeyDetail')} />
      </Page>
    </Ground>
  );
}
