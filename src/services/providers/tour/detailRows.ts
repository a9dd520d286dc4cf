import { z } from 'zod';

import type { PlaceDetails, VisitInfo } from '@/domain/places/types';
import type { AttractionType, FestivalDetails } from '@/domain/travel/types';

import { proseField } from '../fields';
import { toMenuText } from '../menuText';

type Texts<Name extends string> = Record<Name, string | null>;

/** A detail row is all free text. Takes the provider's field for each of the app's names. */
export function textParser<Name extends string>(
  fields: Record<Name, string>,
): (row: unknown) => Texts<Name> | null {
  const entries = Object.entries<string>(fields);
  const schema = z.object(Object.fromEntries(entries.map(([, field]) => [field, proseField])));
  return (row) => {
    const { data } = schema.safeParse(row);
    if (!data) return null;
    return Object.fromEntries(entries.map(([name, field]) => [name, data[field]])) as Texts<Name>;
  };
}

const parseFoodIntro = textParser({
  signatureDish: 'firstmenu',
  otherDishes: 'treatmenu',
  hours: 'opentimefood',
  closedDays: 'restdatefood',
  phone: 'infocenterfood',
});

/** Null for a damaged row. */
export function parsePlaceDetails(row: unknown): PlaceDetails | null {
  const intro = parseFoodIntro(row);
  if (!intro) return null;
  const { signatureDish, otherDishes, ...visitInfo } = intro;
  return { menuText: toMenuText(signatureDish, otherDishes), ...visitInfo };
}

export const parseDescription = textParser({ description: 'overview' });

export const VISIT_INFO_PARSERS: Record<AttractionType, (row: unknown) => VisitInfo | null> = {
  sight: textParser({ hours: 'usetime', closedDays: 'restdate', phone: 'infocenter' }),
  culture: textParser({
    hours: 'usetimeculture',
    closedDays: 'restdateculture',
    phone: 'infocenterculture',
  }),
};

export const parseFestivalDetails = textParser<keyof FestivalDetails>({
  venueText: 'eventplace',
  hours: 'playtime',
  // Despite its name.
  price: 'usetimefestival',
  phone: 'sponsor1tel',
});
