import { toMoney } from '@chalet/core/money';
import type { Page, ReasonRequest } from '@chalet/core/wire/common';
import type {
  AssignRequest,
  CaseFile,
  EarlierComplaint,
  ResolveRequest,
} from '@chalet/core/wire/desk';
import type { Thread } from '@chalet/core/wire/threads';
import type { WalletEntry } from '@chalet/core/wire/wallet';
import { canCancelForOwnerFault, creditableNow } from '../services/bookings/settlement';
import { toBooking } from '../services/bookings/view';
import { readCase, type ComplaintRow } from '../services/desk/case-file';
import { assignTicket } from '../services/tickets/assign';
import { resolveTicket } from '../services/tickets/resolve';
import { cancelTicketBooking, creditTicket, type Credit } from '../services/tickets/settle';
import type { Call } from './call';
import { toThread } from './thread-answers';

function toEarlierComplaint(row: ComplaintRow): EarlierComplaint {
  const { id, reference, topic, status, outcome, unitName, createdAt } = row;
  return { id, reference, topic, status, outcome, unitName, createdAt: createdAt.toISOString() };
}

export async function file({ caller, id, language }: Call): Promise<CaseFile> {
  const { thread, requester, booking, log, byCustomer, aboutUnit } = await readCase(
    caller,
    id,
    language,
  );
  const left = booking && creditableNow(booking);
  return {
    thread: toThread(thread),
    requester,
    booking: booking && toBooking(booking, caller),
    creditable: left && {
      breach: toMoney(left.breach),
      walletPart: toMoney(left.walletPart),
      total: toMoney(left.total),
    },
    canCancelBooking: booking !== null && canCancelForOwnerFault(booking),
    log,
    byCustomer: byCustomer.map(toEarlierComplaint),
    aboutUnit: aboutUnit.map(toEarlierComplaint),
  };
}

export async function assign({ caller, id, input }: Call<AssignRequest>): Promise<Thread> {
  return toThread(await assignTicket(caller, id, input.assigneeId));
}

export async function credit({ caller, id, input }: Call<Credit>): Promise<Page<WalletEntry>> {
  return { items: await creditTicket(caller, id, input), nextCursor: null };
}

export async function cancelBooking({ caller, id, input }: Call<ReasonRequest>): Promise<Thread> {
  return toThread(await cancelTicketBooking(caller, id, input.reason));
}

export async function resolve({ caller, id, input }: Call<ResolveRequest>): Promise<Thread> {
  return toThread(await resolveTicket(caller, id, input));
}
