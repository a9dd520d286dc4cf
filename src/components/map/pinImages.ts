import type { ImageRequireSource } from 'react-native';

import { BANDS } from '@/domain/scoring/constants';

import type { MapMarker } from './types';

type PinLook = Pick<MapMarker, 'kind' | 'isStarred'>;

const PLAIN: Record<MapMarker['kind'], ImageRequireSource> = {
  safe: require('../../../assets/pins/safe.png'),
  moderate: require('../../../assets/pins/moderate.png'),
  caution: require('../../../assets/pins/caution.png'),
  'hint-safe': require('../../../assets/pins/hint-safe.png'),
  'hint-moderate': require('../../../assets/pins/hint-moderate.png'),
  'hint-caution': require('../../../assets/pins/hint-caution.png'),
  unscored: require('../../../assets/pins/unscored.png'),
  waiting: require('../../../assets/pins/waiting.png'),
  destination: require('../../../assets/pins/destination.png'),
};

const STARRED: typeof PLAIN = {
  safe: require('../../../assets/pins/safe-starred.png'),
  moderate: require('../../../assets/pins/moderate-starred.png'),
  caution: require('../../../assets/pins/caution-starred.png'),
  'hint-safe': require('../../../assets/pins/hint-safe-starred.png'),
  'hint-moderate': require('../../../assets/pins/hint-moderate-starred.png'),
  'hint-caution': require('../../../assets/pins/hint-caution-starred.png'),
  unscored: require('../../../assets/pins/unscored-starred.png'),
  waiting: require('../../../assets/pins/waiting-starred.png'),
  destination: PLAIN.destination,
};

export const HIGHLIGHT_IMAGE: ImageRequireSource = require('../../../assets/pins/highlight.png');
export const POSITION_IMAGE: ImageRequireSource = require('../../../assets/pins/position.png');

/** Every image is centred on its point. */
export function pinImage({ kind, isStarred }: PinLook): ImageRequireSource {
  return (isStarred ? STARRED : PLAIN)[kind];
}

/** Where pins overlap, a higher layer covers a lower one. All bands share one, so none is favoured. */
export function pinLayer({ kind, isStarred }: PinLook): number {
  if (kind === 'destination') return 4;
  if (isStarred) return 3;
  return BANDS.some((band) => band === kind) ? 2 : 1;
}
