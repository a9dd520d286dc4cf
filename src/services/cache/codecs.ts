import { z } from 'zod';

import { FOOD_ORIGINS, type FoodNutrition } from '@/domain/food';
import { REGION_CODES } from '@/domain/geo/regions';
import { CATEGORIES, type Place, type PlaceDetails, type VisitInfo } from '@/domain/places/types';
import { ACCESSIBILITY_TOPICS, type AccessibilityNote } from '@/domain/travel/accessibility';
import {
  ATTRACTION_TYPES,
  type Attraction,
  type Destination,
  type Festival,
  type FestivalDetails,
} from '@/domain/travel/types';
import type { Listing } from '@/services/sources';

import {
  columnar,
  dictionary,
  numbers,
  numbersOrBlanks,
  plain,
  texts,
  type Columns,
} from './columns';
import type { Codec } from './types';

const textOrBlank = z.string().nullable();
const visitInfoSchema = z.object({
  hours: textOrBlank,
  closedDays: textOrBlank,
  phone: textOrBlank,
});
/** Also part of a star's stored format. */
export const placeDetailsSchema = visitInfoSchema.extend({ menuText: z.string() });

const storedListing = z.object({ items: z.unknown(), skippedIds: z.array(textOrBlank) });

function listingOf<T>(codec: Codec<T[]>): Codec<Listing<T>> {
  return {
    encode: ({ items, skippedIds }) => ({ items: codec.encode(items), skippedIds }),
    decode(stored) {
      const { items, skippedIds } = storedListing.parse(stored);
      return { items: codec.decode(items), skippedIds };
    },
  };
}

const placeRows = columnar<Omit<Place, 'sourceIds'>>({
  id: texts,
  name: texts,
  branch: texts,
  category: dictionary(z.enum(CATEGORIES)),
  lat: numbers,
  lng: numbers,
  addressText: texts,
  details: dictionary(placeDetailsSchema.nullable()),
});

/** Lists are stored before merging, when a place has only its own id. */
export const placesCodec = listingOf<Place>({
  encode: placeRows.encode,
  decode: (stored) =>
    placeRows.decode(stored).map((row) => Object.assign(row, { sourceIds: [row.id] })),
});

const destinationColumns: Columns<Destination> = {
  id: texts,
  regionCode: dictionary(z.enum(REGION_CODES)),
  name: texts,
  lat: numbers,
  lng: numbers,
  addressText: texts,
  photo: dictionary(
    z.object({ url: z.string(), thumbnailUrl: z.string(), mayAlter: z.boolean() }).nullable(),
  ),
};

export const attractionsCodec = listingOf(
  columnar<Attraction>({ ...destinationColumns, type: dictionary(z.enum(ATTRACTION_TYPES)) }),
);

export const festivalsCodec = listingOf(
  columnar<Festival>({ ...destinationColumns, startDate: texts, endDate: texts, venueText: texts }),
);

export const foodsCodec = columnar<FoodNutrition>({
  id: texts,
  foodName: texts,
  servingG: numbers,
  sodiumMg: numbersOrBlanks,
  sugarsG: numbersOrBlanks,
  satFatG: numbersOrBlanks,
  cholesterolMg: numbersOrBlanks,
  energyKcal: numbersOrBlanks,
  carbsG: numbersOrBlanks,
  origin: dictionary(z.enum(FOOD_ORIGINS)),
  group: dictionary(z.string()),
  brand: dictionary(textOrBlank),
});

export const placeDetailsCodec = plain<PlaceDetails>(placeDetailsSchema);
export const visitInfoCodec = plain<VisitInfo>(visitInfoSchema);
export const descriptionCodec = plain(textOrBlank);

export const accessibilityCodec = plain<AccessibilityNote[]>(
  z.array(z.object({ topic: z.enum(ACCESSIBILITY_TOPICS), text: z.string() })),
);

export const festivalDetailsCodec = plain<FestivalDetails>(
  z.object({ venueText: textOrBlank, hours: textOrBlank, price: textOrBlank, phone: textOrBlank }),
);
