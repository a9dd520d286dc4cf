import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFoodTable } from '@/hooks/useFoodTable';

/** Shown for as long as scores rest on less than the whole nutrition table, and during a refresh. */
export function TableBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { progress, isComplete, isRestoring } = useFoodTable();
  if (isRestoring || (isComplete && progress === null)) return null;

  const title = t(
    progress === null
      ? 'status.tableUnfinished'
      : isComplete
        ? 'status.refreshing'
        : 'status.downloading',
  );
  return (
    <Banner
      tone="accent"
      icon={Download}
      title={title}
      detail={isComplete ? undefined : t('status.mayChange')}
    >
      {progress !== null && (
        <ProgressBar
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          share={progress}
        />
      )}
    </Banner>
  );
}
