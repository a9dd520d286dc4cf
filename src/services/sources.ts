import type { FoodNutrition, FoodOrigin } from '@/domain/food';
import type { Bounds } from '@/domain/geo/bounds';
import type { RegionCode } from '@/domain/geo/regions';
import type { Place, PlaceDetails, VisitInfo } from '@/domain/places/types';
import type { AccessibilityNote } from '@/domain/travel/accessibility';
import type { Attraction, AttractionType, Festival, FestivalDetails } from '@/domain/travel/types';

// Every method answers with validated records, or rejects with a SourceFailure. Aborting the
// signal drops the calls that have not been sent yet.

/** A list that was paged to its end. */
export interface Listing<T> {
  items: T[];
  /** Ids of the rows that were too damaged to use; null where the id itself was. */
  skippedIds: (string | null)[];
}

/** A city's own restaurant list, menus included. */
export interface CityList {
  /** Also the source in its places' ids. */
  region: RegionCode;
  list(signal?: AbortSignal): Promise<Listing<Place>>;
}

export interface PlacesSource {
  listStores(bounds: Bounds, signal?: AbortSignal): Promise<Listing<Place>>;
  listTourRestaurants(region: RegionCode, signal?: AbortSignal): Promise<Listing<Place>>;
  getDetails(contentId: string, signal?: AbortSignal): Promise<PlaceDetails>;
  cityLists: CityList[];
}

export interface FoodPageRequest {
  /** Starts at 1. */
  page: number;
  pageSize: number;
  /** The provider may ignore or refuse this filter. */
  origin?: Exclude<FoodOrigin, 'unknown'>;
}

export interface FoodPage {
  foods: FoodNutrition[];
  /** Rows on this page, damaged ones included. */
  rowCount: number;
  /** Rows on all pages; 0 when the provider answers "no data". */
  totalCount: number;
}

export interface NutritionSource {
  getPage(request: FoodPageRequest): Promise<FoodPage>;
}

export interface TourSource {
  listAttractions(
    region: RegionCode,
    type: AttractionType,
    signal?: AbortSignal,
  ): Promise<Listing<Attraction>>;
  /** Of a sight, a cultural facility or a festival. */
  getDescription(contentId: string): Promise<string | null>;
  getVisitInfo(contentId: string, type: AttractionType): Promise<VisitInfo>;
  /** Empty when the source has none. */
  getAccessibility(contentId: string): Promise<AccessibilityNote[]>;
}

export interface FestivalSource {
  /** Festivals that end on or after the day (YYYY-MM-DD), those still to begin included. */
  listFestivals(region: RegionCode, day: string, signal?: AbortSignal): Promise<Listing<Festival>>;
  getDetails(contentId: string): Promise<FestivalDetails>;
}

export interface Sources {
  places: PlacesSource;
  nutrition: NutritionSource;
  tour: TourSource;
  festivals: FestivalSource;
  /** A service that refused the key or has no quota left is not called again until this is. */
  forgetRefusals(): void;
}
