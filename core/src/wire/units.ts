import type { City } from '../cities';
import type { Money } from '../money';
import type { Day, HourOfDay, Instant } from '../riyadh-time';
import type { PageQuery } from './common';
import type { OwnerGroup, OwnerProfile } from './owners';

export const CATEGORIES = ['chalet', 'pitch', 'hall'] as const;
export type Category = (typeof CATEGORIES)[number];
export type PriceUnit = 'day' | 'hour';
export type UnitStatus = 'pending' | 'active' | 'hidden';

export const UNIT_SORTS = ['newest', 'price', 'rating'] as const;
export type UnitSort = (typeof UNIT_SORTS)[number];

/** Those that the app offers and translates. Any other short text is kept and shown as typed. */
export const AMENITIES = [
  'pool',
  'wifi',
  'parking',
  'air_conditioning',
  'kitchen',
  'bbq',
  'majlis',
  'garden',
  'playground',
  'prayer_room',
  'floodlights',
  'changing_rooms',
  'showers',
  'seating',
  'stage',
  'sound_system',
  'catering',
  'bridal_suite',
] as const;
export type Amenity = (typeof AMENITIES)[number];

export interface CancelTier {
  hoursBefore: number;
  refundPercent: number;
}

/** POST /offers, and in part PATCH /offers/:id. */
export interface OfferRequest {
  unitId: string;
  percentOff: number;
  startsOn: Day;
  endsOn: Day;
}

export interface Offer extends OfferRequest {
  id: string;
}

/** A row of GET /units and GET /owner/units. */
export interface UnitSummary {
  id: string;
  ownerGroupId: string;
  category: Category;
  name: string;
  city: City;
  lat: number;
  lng: number;
  areaM2: number;
  capacity: number;
  amenities: string[];
  photos: string[];
  basePrice: Money;
  priceUnit: PriceUnit;
  /** The best offer on the first date searched, or today; 0 with none. */
  percentOff: number;
  /** The base price less that offer. */
  priceFrom: Money;
  status: UnitStatus;
  /** Why an agent sent it back, until it is saved again. */
  sentBackReason: string | null;
  ratingAvg: number;
  ratingCount: number;
  createdAt: Instant;
}

/** GET /units/:id */
export interface Unit extends UnitSummary {
  description: string;
  address: string;
  policyText: string;
  cancelTiers: CancelTier[];
  blackoutDates: Day[];
  opensAt: HourOfDay;
  closesAt: HourOfDay;
  /** Running and future offers. */
  offers: Offer[];
  /** Changes with anything that a booking's snapshot holds. */
  termsVersion: number;
  owner: OwnerProfile;
}

/** POST /units, and in part PATCH /units/:id. */
export type UnitRequest = Pick<
  Unit,
  | 'category'
  | 'name'
  | 'city'
  | 'lat'
  | 'lng'
  | 'areaM2'
  | 'capacity'
  | 'basePrice'
  | 'policyText'
  | 'cancelTiers'
> &
  Partial<
    Pick<
      Unit,
      | 'description'
      | 'address'
      | 'amenities'
      | 'photos'
      | 'priceUnit'
      | 'blackoutDates'
      | 'opensAt'
      | 'closesAt'
    >
  >;

/** GET /units. `amenities` travels comma-separated or repeated. */
export interface UnitSearch extends PageQuery {
  category?: Category;
  city?: City;
  from?: Day;
  to?: Day;
  minPrice?: Money;
  maxPrice?: Money;
  minArea?: number;
  minRating?: number;
  capacity?: number;
  amenities?: string[];
  hasOffer?: boolean;
  ownerGroupId?: string;
  q?: string;
  sort?: UnitSort;
}

/** A row of GET /agent/approvals. */
export interface Approval {
  /** The unit's. */
  id: string;
  unit: Unit;
  group: OwnerGroup;
}
