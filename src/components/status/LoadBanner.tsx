import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { LoadState } from '@/hooks/loadState';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRetry } from '@/hooks/useRetry';

interface Props {
  load: Pick<LoadState, 'failure' | 'missing'>;
  /** Whether the screen has anything to show. */
  hasContent: boolean;
}

/** The offline bar, or the retry banner with its cause. */
export function LoadBanner({ load: { failure, missing }, hasContent }: Props): ReactElement | null {
  const { t } = useTranslation();
  const retry = useRetry();
  if (useIsOffline()) {
    if (missing === 'all' && !hasContent)
      return <Banner icon={WifiOff} title={t('status.connect')} />;
    const gap = { none: undefined, some: t('status.partlySaved'), all: t('status.connect') }[
      missing
    ];
    return <Banner icon={WifiOff} title={t('status.offline')} detail={gap} />;
  }
  return (
    failure && (
      <Banner
        tone="caution"
        icon={CircleAlert}
        title={t(`status.failure.${failure}`)}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    )
  );
}
