import Utensils from 'lucide-react-native/icons/utensils';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DishRow } from '@/components/dish/DishRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { dotted } from '@/components/ui/wording';
import { distanceM } from '@/domain/geo/distance';
import { bestDishes, type Offer } from '@/domain/nearby/bestDishes';
import type { Nearby } from '@/hooks/map/useNearby';
import { formatDistance } from '@/i18n/format';

import { groupHeading, SheetList } from './SheetList';

interface Props {
  nearby: Nearby;
  header: ReactNode;
  /** Shown in place of the list's own empty state. */
  empty: ReactNode;
}

export function BestDishList({
  nearby: { shown, search, viewpoint },
  header,
  empty,
}: Props): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(
    () =>
      bestDishes(shown, search, viewpoint).flatMap(({ group, offers }) => [
        groupHeading(t, group),
        ...offers,
      ]),
    [shown, search, viewpoint, t],
  );
  return (
    <SheetList<Offer>
      rows={rows}
      header={header}
      empty={
        empty || (
          <EmptyState icon={Utensils} title={t('map.noDishes')} detail={t('map.noDishesDetail')} />
        )
      }
      keyOf={({ place, dish }) => `${place.id} ${dish.name}`}
      renderRow={({ place, dish }) => (
        <DishRow
          dish={dish}
          place={place}
          whereabouts={dotted(place.name, formatDistance(distanceM(viewpoint.from, place)))}
        />
      )}
    />
  );
}
