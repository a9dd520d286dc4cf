import { HIGHLIGHT_IMAGE, pinImage, POSITION_IMAGE } from '@/components/map/pinImages';
import type { MapMarker } from '@/components/map/types';
import { BANDS } from '@/domain/scoring/constants';

import { imageIcon } from './imageMarker';

const AFTER_START_UP_MS = 1500;

const KINDS: MapMarker['kind'][] = [
  ...BANDS.flatMap((band) => [band, `hint-${band}`] as const),
  'unscored',
  'waiting',
  'destination',
];

let held: HTMLElement[] | undefined;

/** A phone has every pin in its bundle. Holding them lets a browser draw them offline too. */
export function preloadPins(): void {
  setTimeout(() => {
    held ??= KINDS.flatMap((kind) =>
      [false, true].map((isStarred) => pinImage({ kind, isStarred })),
    )
      .concat(HIGHLIGHT_IMAGE, POSITION_IMAGE)
      .map((image) => imageIcon(image).createIcon());
  }, AFTER_START_UP_MS);
}
