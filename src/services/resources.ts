import { milliseconds } from 'date-fns/milliseconds';

import type { RegionCode } from '@/domain/geo/regions';
import type { Tile } from '@/domain/geo/tiles';
import type { Place, PlaceDetails, VisitInfo } from '@/domain/places/types';
import type { AccessibilityNote } from '@/domain/travel/accessibility';
import { localDay } from '@/domain/travel/festivals';
import type { Attraction, AttractionType, Festival, FestivalDetails } from '@/domain/travel/types';

import * as codecs from './cache/codecs';
import type { Resource } from './cache/types';
import type { CityList, Listing, Sources } from './sources';

export const STORE_TILE_PREFIX = 'stores/';

const DAY_MS = milliseconds({ days: 1 });
const WEEK_MS = milliseconds({ days: 7 });

export interface Resources {
  storeTile(tile: Tile): Resource<Listing<Place>>;
  tourRestaurants(region: RegionCode): Resource<Listing<Place>>;
  cityList(city: CityList): Resource<Listing<Place>>;
  placeDetails(contentId: string): Resource<PlaceDetails>;
  attractions(region: RegionCode, type: AttractionType): Resource<Listing<Attraction>>;
  description(contentId: string): Resource<string | null>;
  visitInfo(contentId: string, type: AttractionType): Resource<VisitInfo>;
  accessibility(contentId: string): Resource<AccessibilityNote[]>;
  festivals(region: RegionCode): Resource<Listing<Festival>>;
  festivalDetails(contentId: string): Resource<FestivalDetails>;
}

export function createResources({ places, tour, festivals }: Sources): Resources {
  return {
    storeTile: (tile) => ({
      key: STORE_TILE_PREFIX + tile.key,
      codec: codecs.placesCodec,
      maxAgeMs: WEEK_MS,
      fetch: (signal) => places.listStores(tile.bounds, signal),
    }),
    tourRestaurants: (region) => ({
      key: `tourRestaurants/${region}`,
      codec: codecs.placesCodec,
      maxAgeMs: WEEK_MS,
      fetch: (signal) => places.listTourRestaurants(region, signal),
    }),
    cityList: (city) => ({
      key: `cityList/${city.region}`,
      codec: codecs.placesCodec,
      maxAgeMs: WEEK_MS,
      fetch: (signal) => city.list(signal),
    }),
    placeDetails: (contentId) => ({
      key: `placeDetails/${contentId}`,
      codec: codecs.placeDetailsCodec,
      maxAgeMs: WEEK_MS,
      fetch: (signal) => places.getDetails(contentId, signal),
    }),
    attractions: (region, type) => ({
      key: `attractions/${region}/${type}`,
      codec: codecs.attractionsCodec,
      maxAgeMs: WEEK_MS,
      fetch: (signal) => tour.listAttractions(region, type, signal),
    }),
    description: (contentId) => ({
      key: `description/${contentId}`,
      codec: codecs.descriptionCodec,
      maxAgeMs: WEEK_MS,
      fetch: () => tour.getDescription(contentId),
    }),
    visitInfo: (contentId, type) => ({
      key: `visitInfo/${contentId}`,
      codec: codecs.visitInfoCodec,
      maxAgeMs: WEEK_MS,
      fetch: () => tour.getVisitInfo(contentId, type),
    }),
    accessibility: (contentId) => ({
      key: `accessibility/${contentId}`,
      codec: codecs.accessibilityCodec,
      maxAgeMs: WEEK_MS,
      fetch: () => tour.getAccessibility(contentId),
    }),
    festivals: (region) => ({
      // The day is not in the key, so the list still opens offline on later days.
      key: `festivals/${region}`,
      codec: codecs.festivalsCodec,
      maxAgeMs: DAY_MS,
      fetch: (signal) => festivals.listFestivals(region, localDay(new Date()), signal),
    }),
    festivalDetails: (contentId) => ({
      key: `festivalDetails/${contentId}`,
      codec: codecs.festivalDetailsCodec,
      maxAgeMs: DAY_MS,
      fetch: () => festivals.getDetails(contentId),
    }),
  };
}
