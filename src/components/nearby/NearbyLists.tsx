import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultNotices } from '@/components/map/MapNotices';
import { MoreMenusButton } from '@/components/status/MoreMenusButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/Chip';
import { LoadingState } from '@/components/ui/EmptyState';
import { concernNames } from '@/components/score/wording';
import { PLACE_ORDERS, type PlaceOrder } from '@/domain/nearby/placeLists';
import type { Nearby } from '@/hooks/map/useNearby';
import { useIsTextLarge } from '@/theme/textScale';

import { BandCounts } from './BandCounts';
import { BestDishList } from './BestDishList';
import { PlaceList } from './PlaceList';

export const NEARBY_LISTS = ['places', 'dishes'] as const;
export type NearbyList = (typeof NEARBY_LISTS)[number];

export function NearbyLists({ nearby, list }: { nearby: Nearby; list: NearbyList }): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState<PlaceOrder>('score');
  const { area, shown, viewpoint, isFromCentre } = nearby;
  const empty = area.load.isLoading && <LoadingState title={t('common.loading')} />;
  const header = (
    <>
      {useIsTextLarge() && <BandCounts nearby={nearby} />}
      <ResultNotices nearby={nearby} />
      <MoreMenusButton area={area} />
      {list === 'places' && (
        <ChoiceChips
          label={t('map.orderLabel')}
          options={PLACE_ORDERS}
          selected={order}
          labelOf={(each) => t(`map.order.${each}`)}
          onSelect={setOrder}
        />
      )}
      <AppText variant="caption" ink="secondary">
        {t('map.scoredUnder', { criteria: concernNames(t, viewpoint.concerns) })}{' '}
        {isFromCentre && t('map.distancesFromCentre')}
      </AppText>
    </>
  );
  return list === 'places' ? (
    <PlaceList places={shown} order={order} viewpoint={viewpoint} header={header} empty={empty} />
  ) : (
    <BestDishList nearby={nearby} header={header} empty={empty} />
  );
}
