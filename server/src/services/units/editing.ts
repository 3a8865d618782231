import { searchKey } from '@chalet/core/input/search-key';
import type { Halalas } from '@chalet/core/money';
import { checkHours, DEFAULT_HOURS, priceUnitOf, type Hours } from '@chalet/core/units/hours';
import type { Category, UnitRequest } from '@chalet/core/wire/units';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { transaction } from '../../config/transaction';
import { invalid } from '../../errors';
import { UnitModel } from '../../models/unit';
import type { Caller } from '../accounts/caller';
import { findGroup } from '../owners/groups';
import { attachPhotos } from '../photos/attach';
import { refuseBookedBlackouts, refuseIfStillBooked } from './booked';
import { announceUnit, changeUnit } from './change';
import { readUnit, type UnitRow } from './read';

export interface UnitInput extends Omit<UnitRequest, 'basePrice'> {
  basePrice: Halalas;
}

/** What a customer at Checkout is agreeing to. */
const TERMS = [
  'category',
  'name',
  'description',
  'address',
  'city',
  'lat',
  'lng',
  'amenities',
  'photos',
  'basePrice',
  'policyText',
  'cancelTiers',
  'opensAt',
  'closesAt',
] as const;

/** The hours asked for, or else the usual ones, once they are known to suit the category. */
function settleHours(category: Category, input: Partial<UnitInput>, usual: Hours): Hours {
  const { opensAt = usual.opensAt, closesAt = usual.closesAt, priceUnit } = input;
  if (priceUnit && priceUnit !== priceUnitOf(category)) {
    throw invalid('priceUnit', {
      en: 'A pitch is priced by the hour, and a chalet or hall by the day.',
      ar: 'يُسعَّر الملعب بالساعة، والشاليه والقاعة باليوم.',
    });
  }
  const hours = checkHours(category, { opensAt, closesAt });
  if (!hours.ok) throw invalid('closesAt', hours.problem);
  return hours.value;
}

export function createUnit(owner: Caller, input: UnitInput): Promise<UnitRow> {
  return transaction(async () => {
    const hours = settleHours(input.category, input, DEFAULT_HOURS[priceUnitOf(input.category)]);
    const group = await findGroup({ userId: owner.id });
    await attachPhotos(input.photos ?? [], owner.id, 'photos');
    const { id } = await UnitModel.create({
      ...input,
      ...hours,
      id: newId(),
      ownerGroupId: group.id,
      nameKey: searchKey(input.name),
      status: 'pending',
      createdAt: now(),
    });
    announceUnit(id, owner.id);
    return readUnit(owner, id);
  });
}

/** Saving a unit that was sent back submits it again. */
export function editUnit(owner: Caller, id: string, input: Partial<UnitInput>): Promise<UnitRow> {
  return changeUnit(owner, id, async (unit) => {
    const { category = unit.category, name = unit.name, blackoutDates = [] } = input;
    const keepsPricing = priceUnitOf(category) === priceUnitOf(unit.category);
    const usualHours = keepsPricing ? unit : DEFAULT_HOURS[priceUnitOf(category)];
    const hours = settleHours(category, input, usualHours);
    const newBlackouts = blackoutDates.filter((day) => !unit.blackoutDates.includes(day));
    await refuseBookedBlackouts(id, hours, newBlackouts);
    await attachPhotos(input.photos ?? [], owner.id, 'photos');

    unit.set({ ...input, ...hours, nameKey: searchKey(name), sentBackReason: null });
    if (TERMS.some((field) => unit.changed(field))) unit.termsVersion += 1;
    await unit.save();
    return readUnit(owner, id);
  });
}

export function hideUnit(owner: Caller, id: string): Promise<UnitRow> {
  return changeUnit(owner, id, async (unit) => {
    await unit.update({ status: 'hidden' });
    return readUnit(owner, id);
  });
}

export function showUnit(owner: Caller, id: string): Promise<UnitRow> {
  return changeUnit(owner, id, async (unit) => {
    await unit.update({ status: unit.approvedAt ? 'active' : 'pending' });
    return readUnit(owner, id);
  });
}

export function deleteUnit(owner: Caller, id: string): Promise<void> {
  return changeUnit(owner, id, async (unit) => {
    await refuseIfStillBooked(id);
    await unit.update({ status: 'hidden', deletedAt: now() });
  });
}
