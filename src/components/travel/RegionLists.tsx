import { memo, useMemo, type ReactElement } from 'react';

import type { RegionCode } from '@/domain/geo/regions';
import { compareText } from '@/domain/matching/collections';
import type { Search } from '@/domain/search/createSearch';
import { runningFestivals } from '@/domain/travel/festivals';
import type { AttractionType } from '@/domain/travel/types';
import { useResource } from '@/hooks/useResource';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/routes';

import { DestinationList } from './DestinationList';
import { DestinationRow } from './DestinationRow';
import { useFestivalTiming } from './useFestivalTiming';

interface Props {
  region: RegionCode;
  search: Search | null;
}

export const AttractionList = memo(function AttractionList({
  region,
  type,
  search,
}: Props & { type: AttractionType }): ReactElement {
  const navigation = useAppNavigation();
  const { value, load } = useResource((resources) => resources.attractions(region, type));
  const sortedAttractions = useMemo(
    () => value && [...value.items].sort((a, b) => compareText(a.name, b.name)),
    [value],
  );
  return (
    <DestinationList
      kind={type}
      destinations={sortedAttractions}
      load={load}
      search={search}
      renderRow={(attraction) => (
        <DestinationRow
          destination={attraction}
          kind={type}
          where={attraction.addressText}
          onPress={() => navigation.navigate('Sight', { attraction })}
        />
      )}
    />
  );
});

export const FestivalList = memo(function FestivalList({ region, search }: Props): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const timingOf = useFestivalTiming();
  const { value, load } = useResource((resources) => resources.festivals(region));
  const running = useMemo(() => value && runningFestivals(value.items, today), [value, today]);
  return (
    <DestinationList
      kind="festival"
      destinations={running}
      load={load}
      search={search}
      renderRow={(festival) => (
        <DestinationRow
          destination={festival}
          kind="festival"
          where={festival.venueText}
          timing={timingOf(festival)}
          onPress={() => navigation.navigate('Festival', { festival })}
        />
      )}
    />
  );
});
