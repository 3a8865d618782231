import { GROUP_FIELDS } from '@chalet/core/input/owner-group';
import { FILTER_FIELDS, parseHourOfDay, UNIT_FIELDS, UNIT_LIMITS } from '@chalet/core/input/unit';
import { LIMITS } from '@chalet/core/limits';
import { orderTiers } from '@chalet/core/units/tiers';
import type { OwnerGroupRequest } from '@chalet/core/wire/owners';
import { CATEGORIES, UNIT_SORTS, type OfferRequest } from '@chalet/core/wire/units';
import Joi from 'joi';
import type { UnitInput } from '../services/units/editing';
import type { OfferChange } from '../services/units/offers';
import type { Search } from '../services/units/search';
import { city, day, id, oneOf, paging, parsedNumber, parsedString, photoUrl, rule } from './fields';

const distinct = (values: string[]): string[] => [...new Set(values)];

const amenities = Joi.array()
  .max(UNIT_LIMITS.amenities)
  .items(parsedString(UNIT_FIELDS.amenity))
  .custom(distinct);

const cancelTier = Joi.object({
  hoursBefore: parsedNumber(UNIT_FIELDS.hoursBefore).required(),
  refundPercent: parsedNumber(UNIT_FIELDS.refundPercent).required(),
});

const UNIT = {
  category: oneOf(CATEGORIES),
  name: parsedString(UNIT_FIELDS.name),
  city,
  lat: parsedNumber(UNIT_FIELDS.lat),
  lng: parsedNumber(UNIT_FIELDS.lng),
  areaM2: parsedNumber(UNIT_FIELDS.areaM2),
  capacity: parsedNumber(UNIT_FIELDS.capacity),
  basePrice: parsedNumber(UNIT_FIELDS.basePrice).description('Riyals a day, or an hour.'),
  policyText: parsedString(UNIT_FIELDS.policyText),
  // Tiers are compared only once each of them is known to be whole.
  cancelTiers: Joi.array()
    .max(UNIT_LIMITS.cancelTiers)
    .items(cancelTier)
    .custom(rule(orderTiers))
    .prefs({ abortEarly: true }),
};

const UNIT_EXTRAS = {
  description: parsedString(UNIT_FIELDS.description),
  address: parsedString(UNIT_FIELDS.address),
  amenities,
  photos: Joi.array().max(LIMITS.unitPhotos).items(photoUrl).custom(distinct),
  priceUnit: oneOf(['day', 'hour']).description('Follows the category.'),
  blackoutDates: Joi.array()
    .max(UNIT_LIMITS.blackoutDates)
    .items(day)
    .custom((days: string[]) => distinct(days).sort())
    .prefs({ abortEarly: true }),
  opensAt: parsedString(parseHourOfDay).description('Check-in, or opening time: HH:00.'),
  closesAt: parsedString(parseHourOfDay).description('Check-out, or closing time: HH:00.'),
};

export const unitChange = Joi.object<Partial<UnitInput>>({ ...UNIT, ...UNIT_EXTRAS });

export const unitRequest = Joi.object<UnitInput>({ ...UNIT, ...UNIT_EXTRAS }).fork(
  Object.keys(UNIT),
  (field) => field.required(),
);

const FILTERS = {
  category: oneOf(CATEGORIES),
  city,
  from: day,
  to: day,
  minPrice: parsedNumber(FILTER_FIELDS.price).default(0),
  maxPrice: parsedNumber(FILTER_FIELDS.price).default(LIMITS.largestAmount),
  minArea: parsedNumber(FILTER_FIELDS.size),
  minRating: parsedNumber(FILTER_FIELDS.minRating),
  capacity: parsedNumber(FILTER_FIELDS.size),
  amenities: Joi.array()
    .single()
    .max(UNIT_LIMITS.amenities)
    .items(parsedString(FILTER_FIELDS.amenities))
    .custom((lists: string[][]) => lists.flat())
    .description('Comma-separated or repeated. A unit must have them all.'),
  hasOffer: Joi.boolean().truthy('1').falsy('0'),
  ownerGroupId: id,
  q: parsedString(FILTER_FIELDS.q).description('Words of the name.'),
  sort: oneOf(UNIT_SORTS).default('newest'),
};

// Brackets are how axios and jQuery write a list.
export const unitSearch = Joi.object<Search>({ ...FILTERS, ...paging }).rename(
  'amenities[]',
  'amenities',
);

const OFFER = { percentOff: parsedNumber(UNIT_FIELDS.percentOff), startsOn: day, endsOn: day };

export const offerChange = Joi.object<OfferChange>(OFFER);

export const offerRequest = Joi.object<OfferRequest>({ unitId: id.required(), ...OFFER }).fork(
  Object.keys(OFFER),
  (field) => field.required(),
);

export const groupRequest = Joi.object<OwnerGroupRequest>({
  legalName: parsedString(GROUP_FIELDS.legalName).required(),
  description: parsedString(GROUP_FIELDS.description),
  commercialRegNo: parsedString(GROUP_FIELDS.commercialRegNo),
  bankName: parsedString(GROUP_FIELDS.bankName),
  iban: parsedString(GROUP_FIELDS.iban).description('A Saudi IBAN, or empty to stop transfers.'),
});
