import { periodOfDay } from '@chalet/core/booking/slots';
import { atRiyadhHour, plusDays } from '@chalet/core/riyadh-time';
import type { PaymentMethod } from '@chalet/core/wire/bookings';
import { addHours } from 'date-fns/addHours';
import { payByCard } from '../../src/services/bookings/card';
import { createBooking } from '../../src/services/bookings/create';
import { sendReceipt, startTransfer } from '../../src/services/bookings/transfer';
import type { PersonKey } from './accounts';
import type { UnitKey } from './listings';
import { uploadPicture, type World } from './world';

export type Stay = [customer: PersonKey, unit: UnitKey, daysFromToday: number];

const KICK_OFF_HOUR = 20;

export function dayAt({ today }: World, daysFromToday: number, hour: number): Date {
  return atRiyadhHour(plusDays(today, daysFromToday), hour);
}

/** Books one day, or two hours of a pitch, and returns the booking's id. */
export async function book(world: World, stay: Stay, method: PaymentMethod): Promise<string> {
  const [customer, unitKey, daysFromToday] = stay;
  const unit = world.units[unitKey];
  const kickOff = dayAt(world, daysFromToday, KICK_OFF_HOUR);
  const period =
    unit.category === 'pitch'
      ? { start: kickOff, end: addHours(kickOff, 2) }
      : periodOfDay(unit, plusDays(world.today, daysFromToday));
  return (await createBooking(world.people[customer], { unitId: unit.id, ...period, method })).id;
}

async function bookByCard(world: World, stay: Stay): Promise<string> {
  const [customer] = stay;
  return (await payByCard(await book(world, stay, 'card'), world.people[customer])).id;
}

export async function bookByTransfer(
  world: World,
  stay: Stay,
  paymentRef: string,
): Promise<string> {
  const [customerKey, unit] = stay;
  const customer = world.people[customerKey];
  const id = await book(world, stay, 'transfer');
  await startTransfer(id, customer);
  await sendReceipt(id, customer, {
    receiptUrl: await uploadPicture(customer, 'receipt', unit),
    paymentRef,
  });
  return id;
}

/** Books and pays some days before the stay, and before today. */
export async function* bookedAhead(world: World, stay: Stay): AsyncGenerator<Date, string> {
  const [, , daysFromToday] = stay;
  yield dayAt(world, Math.min(daysFromToday, 0) - 4, 13);
  return bookByCard(world, stay);
}
