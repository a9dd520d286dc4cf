import type { MapStyleElement } from 'react-native-maps';

import type { MapColours } from './mapColours';

const HIDDEN = [{ visibility: 'off' }];

function paint(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

export function tileStyle(colours: MapColours, hasOwnLabels: boolean): MapStyleElement[] {
  return [
    paint('all', 'geometry', colours.land),
    paint('all', 'labels.text.fill', colours.label),
    paint('all', 'labels.text.stroke', colours.land),
    paint('landscape.man_made', 'geometry.stroke', colours.street),
    paint('poi.park', 'geometry', colours.park),
    paint('road', 'geometry', colours.street),
    paint('water', 'geometry', colours.water),
    // Google's own restaurants would look like pins that do not open.
    { featureType: 'poi.business', stylers: HIDDEN },
    ...(hasOwnLabels ? [{ elementType: 'labels', stylers: HIDDEN }] : []),
  ];
}
