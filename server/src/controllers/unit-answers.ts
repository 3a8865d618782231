import { toMoney } from '@chalet/core/money';
import { reducedPrice } from '@chalet/core/units/reduced-price';
import type { Unit, UnitSummary } from '@chalet/core/wire/units';
import type { UnitRow, UnitSummaryRow } from '../services/units/read';
import { toOwnerProfile } from './owners';

export function toUnitSummary(unit: UnitSummaryRow): UnitSummary {
  return {
    id: unit.id,
    ownerGroupId: unit.ownerGroupId,
    category: unit.category,
    name: unit.name,
    city: unit.city,
    lat: unit.lat,
    lng: unit.lng,
    areaM2: unit.areaM2,
    capacity: unit.capacity,
    amenities: unit.amenities,
    photos: unit.photos,
    basePrice: toMoney(unit.basePrice),
    priceUnit: unit.priceUnit,
    percentOff: unit.percentOff,
    priceFrom: toMoney(reducedPrice(unit.basePrice, unit.percentOff)),
    status: unit.status,
    sentBackReason: unit.sentBackReason,
    ratingAvg: unit.ratingAvg,
    ratingCount: unit.ratingCount,
    createdAt: unit.createdAt.toISOString(),
  };
}

export function toUnit(unit: UnitRow): Unit {
  return {
    ...toUnitSummary(unit),
    description: unit.description,
    address: unit.address,
    policyText: unit.policyText,
    cancelTiers: unit.cancelTiers,
    blackoutDates: unit.blackoutDates,
    opensAt: unit.opensAt,
    closesAt: unit.closesAt,
    offers: unit.offers,
    termsVersion: unit.termsVersion,
    owner: toOwnerProfile(unit.group),
  };
}
