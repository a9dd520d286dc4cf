import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadBanner } from '@/components/status/LoadBanner';
import { TableBanner } from '@/components/status/TableBanner';
import { Card, Divider } from '@/components/ui/Card';
import { Pair } from '@/components/ui/Facts';
import { LinkRow } from '@/components/ui/InfoRow';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toasts';
import { useFoodTable } from '@/hooks/useFoodTable';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSavedData } from '@/hooks/useSavedData';
import { formatBytes, formatMoment } from '@/i18n/format';

import { ConfirmRow } from './ConfirmRow';

export function SavedDataSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const { usage, refresh, clear } = useSavedData();
  const { failure, progress } = useFoodTable();
  const lastUpdated = usage?.lastFetchedAt
    ? formatMoment(usage.lastFetchedAt, i18n.language)
    : t('settings.never');
  return (
    <Section title={t('settings.savedData')} note={t('settings.savedDataNote')}>
      <LoadBanner load={{ failure, missing: 'none' }} hasContent />
      {progress !== null && <TableBanner />}
      <Card>
        <Pair label={t('settings.lastUpdated')} value={usage ? lastUpdated : t('common.loading')} />
        <Pair
          label={t('settings.stored')}
          value={usage ? formatBytes(usage.bytes) : t('common.loading')}
        />
        <Divider />
        <LinkRow
          icon={RefreshCw}
          title={t('settings.refresh')}
          detail={t('settings.refreshDetail')}
          disabled={useIsOffline() || progress !== null}
          onPress={async () => (await refresh()) && showToast(t('settings.refreshed'))}
        />
        <Divider />
        <ConfirmRow
          action="clear"
          onConfirm={async () =>
            showToast(t((await clear()) ? 'settings.cleared' : 'settings.clearFailed'))
          }
        />
      </Card>
    </Section>
  );
}
