import type { ReactElement } from 'react';

import { DestinationPage } from '@/components/travel/DestinationPage';
import { useResource } from '@/hooks/useResource';
import type { ScreenProps } from '@/navigation/routes';

export function SightScreen({ route }: ScreenProps<'Sight'>): ReactElement {
  const { attraction } = route.params;
  const visitInfo = useResource((resources) => resources.visitInfo(attraction.id, attraction.type));
  return <DestinationPage destination={attraction} kind={attraction.type} facts={visitInfo} />;
}
