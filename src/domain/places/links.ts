import type { Place } from './types';

export type Spot = Pick<Place, 'name' | 'addressText' | 'lat' | 'lng'>;

const DASH = '[\\s.)\\-‐-―]{0,3}';
const PHONE_NUMBER = new RegExp(
  `(?:\\+82${DASH}|\\b0)\\d{1,3}${DASH}\\d{3,4}${DASH}\\d{4}\\b|\\b1[5-8]\\d{2}${DASH}\\d{4}\\b`,
);

/** Sources write several numbers, ranges and notes in one field; only the first number is dialled. */
export function phoneLink(phoneText: string): string | null {
  const number = PHONE_NUMBER.exec(phoneText)?.[0];
  return number ? `tel:${number.replace(/[^\d+]/g, '')}` : null;
}

/** With the `u` flag this matches unpaired surrogates only, on which `encodeURIComponent` throws. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** The system's own link to its map app. */
export function mapLink({ name, lat, lng }: Spot, platform: string): string {
  // A bracket would end a geo: label, and encodeURIComponent lets brackets through.
  const label = encodeURIComponent(name.replace(LONE_SURROGATES, ''))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return platform === 'ios'
    ? `maps:?ll=${lat},${lng}&q=${label}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

/** No score goes with it, because a score would give away the sender's criteria. */
export function shareText({ name, addressText, lat, lng }: Spot): string {
  return `${name}\n${addressText || `${lat.toFixed(5)}, ${lng.toFixed(5)}`}`;
}
