import { openingPlace, schedulePage } from '@chalet/core/booking/schedule-page';
import type { Unit } from '@chalet/core/wire/units';
import { skipToken } from '@reduxjs/toolkit/query';
import { now } from '../../lib/clock';
import { linkedDay } from '../../navigation/linked-time';
import { useOnline } from '../hooks';
import { nothing } from '../select-result';
import { useWalletBalanceQuery } from '../wallet/endpoints';
import { useAvailabilityQuery } from './endpoints';

/** Fetches what Schedule and Checkout need while the customer is still reading about the unit. */
export function usePrefetchSchedule(unit: Unit | undefined, from?: string): void {
  const ahead = { selectFromResult: nothing, skip: !useOnline() };
  const page = unit && schedulePage(unit, openingPlace(unit, linkedDay(from), now()), now());
  useAvailabilityQuery(unit && page ? { unitId: unit.id, ...page.needed } : skipToken, ahead);
  useWalletBalanceQuery(undefined, ahead);
}
