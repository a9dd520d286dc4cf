import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/place/PlaceRow';
import { distanceM } from '@/domain/geo/distance';
import { groupPlaces, type PlaceOrder, type Viewpoint } from '@/domain/nearby/placeLists';
import type { RatedPlace } from '@/domain/rating/ratePlace';
import { formatDistance } from '@/i18n/format';

import { groupHeading, SheetList } from './SheetList';

interface Props {
  places: readonly RatedPlace[];
  order: PlaceOrder;
  viewpoint: Viewpoint;
  header: ReactNode;
  empty?: ReactNode;
}

export function PlaceList({ places, order, viewpoint, ...parts }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(
    () =>
      groupPlaces(places, order, viewpoint).flatMap((section) => [
        groupHeading(t, section.group),
        ...section.places,
      ]),
    [places, order, viewpoint, t],
  );
  return (
    <SheetList<RatedPlace>
      {...parts}
      rows={rows}
      keyOf={({ place }) => place.id}
      renderRow={(rated) => (
        <PlaceRow rated={rated} distance={formatDistance(distanceM(viewpoint.from, rated.place))} />
      )}
    />
  );
}
