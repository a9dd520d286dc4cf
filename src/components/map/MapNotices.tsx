import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchIcon from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreBanners } from '@/components/status/ScoreBanners';
import { Banner } from '@/components/ui/Banner';
import { hasLoaded } from '@/hooks/loadState';
import type { Nearby } from '@/hooks/map/useNearby';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Why the pins or the lists may show less than the user expects. */
export function ResultNotices({ nearby }: { nearby: Nearby }): ReactElement {
  const { t } = useTranslation();
  const { area, inView, shown, search, map } = nearby;
  const isEmpty =
    inView.length === 0 && hasLoaded(area.load) && !area.isTooWide && !map.canSearchHere;
  const scope = search ? t('map.searchScope') : undefined;
  return (
    <>
      <ScoreBanners load={area.load} hasContent={inView.length > 0} />
      {area.isTooWide && <Banner icon={ZoomIn} title={t('map.zoomIn')} />}
      {isEmpty && <Banner icon={MapPinOff} title={t('map.empty')} />}
      {inView.length > 0 && shown.length === 0 ? (
        <Banner
          icon={SearchIcon}
          title={t('map.filteredOut')}
          detail={scope}
          action={{ label: t('map.showAll'), onPress: nearby.showAll }}
        />
      ) : (
        scope && <Banner icon={SearchIcon} title={scope} />
      )}
    </>
  );
}

export function MapNotices({
  nearby,
  areTilesLate,
}: {
  nearby: Nearby;
  areTilesLate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { whereabouts } = nearby.map;
  return (
    <>
      {!useIsOffline() && areTilesLate && (
        <Banner icon={WifiOff} title={t('status.offline')} detail={t('status.tilesLate')} />
      )}
      <ResultNotices nearby={nearby} />
      {whereabouts && whereabouts.status !== 'found' && (
        <Banner icon={LocateOff} title={t(`map.location.${whereabouts.status}`)} />
      )}
    </>
  );
}
