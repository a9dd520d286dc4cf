import type { ReactElement } from 'react';

import { DestinationPage } from '@/components/travel/DestinationPage';
import { FestivalDates } from '@/components/travel/FestivalDates';
import { useFestivalTiming } from '@/components/travel/useFestivalTiming';
import { useResource } from '@/hooks/useResource';
import type { ScreenProps } from '@/navigation/routes';

export function FestivalScreen({ route }: ScreenProps<'Festival'>): ReactElement {
  const { festival } = route.params;
  const details = useResource((resources) => resources.festivalDetails(festival.id));
  return (
    <DestinationPage destination={festival} kind="festival" facts={details}>
      <FestivalDates timing={useFestivalTiming()(festival)} />
    </DestinationPage>
  );
}
