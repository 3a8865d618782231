import { newPhone, signIn, signInAgent, signInCustomer, signInOwner } from '../support/accounts';
import {
  act,
  book,
  bookingRequest,
  daysAhead,
  paidBooking,
  transferredBooking,
} from '../support/bookings';
import { ok, type Client, type Json } from '../support/client';
import { photoForm, plainImage, uploadPhoto } from '../support/photos';
import type { TestServer } from '../support/server';
import { complain, onThread } from '../support/tickets';
import { addOffer, submitUnit, unitOnSale, unitRequest } from '../support/units';

/** The parties to every record, and a unit of the owner's that is on sale. */
type Scene = Json;
type Make = (scene: Scene) => unknown;

interface CallFacts {
  /** Who may make the call, stated apart from the route table so that each checks the other. */
  by: string[];
  /** Makes the record that `:id` names. */
  on?: Make;
  /** A valid body or query, or the way to make one. */
  input?: object | Make;
  /** The call is about a record that only its parties, and agents, may know of. */
  guarded?: true;
  /** The call leaves its caller's account unfit for other scenes. */
  spoilsAccount?: true;
}

const [CUSTOMER, OWNER, AGENT] = [['customer'], ['owner'], ['agent']];
const ROLES = [...CUSTOMER, ...OWNER, ...AGENT];
const SIGNED_IN = ['newcomer', ...ROLES];
const ALL = ['guest', ...SIGNED_IN];

const onSale = (s: Scene) => s.unit;
const group = (s: Scene) => s.unit.owner;
const pending = (s: Scene) => submitUnit(s.owner);
const approved = async (s: Scene) => (await unitOnSale(s.server, {}, s)).unit;
const hidden = async (s: Scene) => ok(await s.owner.post(`/units/${(await approved(s)).id}/hide`));
const offer = async (s: Scene) => addOffer(s.owner, await approved(s), 10, s.day);
const unpaid = (method: string) => (s: Scene) => book(s.customer, s.unit, { day: s.day, method });
const paid = (s: Scene) => paidBooking(s.customer, s.unit, { day: s.day });
const cashAccepted = async (s: Scene) => act(s.owner, await unpaid('cash')(s), 'confirm');
const complaint = async (s: Scene) => complain(s.customer, await paid(s));
const resolved = async (s: Scene) => onThread(s.agent, await ownTicket(s), 'resolve');
const photo = async (s: Scene) => ({ id: (await uploadPhoto(s.caller)).split('/').pop() });
const savedReply = async (s: Scene) => ok(await s.agent.post('/agent/replies', REPLY));
const poorReview = async (s: Scene) => ok(await s.customer.post('/reviews', await review(s)));

async function disputedTransfer(s: Scene) {
  const booking = await transferredBooking(s.customer, s.unit, { day: s.day });
  await complain(s.customer, booking, { topic: 'payment' });
  s.server.clock.advance({ hours: 48 });
  return booking;
}

async function ownTicket(s: Scene) {
  return complain(s.caller === s.owner ? s.owner : s.customer, await paid(s));
}

async function review(s: Scene) {
  const { unit } = await unitOnSale(s.server, { category: 'pitch' }, s);
  const { slots } = ok(
    await s.customer.get(`/units/${unit.id}/availability`, {
      from: daysAhead(s.server, 0),
      to: daysAhead(s.server, 1),
    }),
  );
  const [, { start, end }] = slots.filter(({ free }) => free);
  const booking = await paidBooking(s.customer, unit, { start, end });
  s.server.clock.set(end);
  await s.server.sweep();
  return { bookingId: booking.id, stars: 1 };
}

async function codeAskedFor(s: Scene) {
  return { ...ok(await s.server.guest.post('/auth/otp', { phone: newPhone() })), code: '123456' };
}

const REASON = { reason: 'A good reason' };
const REPLY = { title: { ar: 'ترحيب', en: 'Hello' }, text: { ar: 'أهلًا {name}', en: 'Hi {name}' } };
const guarded = (by: string[], on?: Make, input?: CallFacts['input']): CallFacts => ({
  by,
  on,
  input,
  guarded: true,
});

export const EVERY_CALL: Record<string, CallFacts> = {
  'GET /health': { by: ALL },
  'GET /config': { by: ALL },
  'GET /openapi.json': { by: ALL },
  'POST /auth/otp': { by: ALL, input: () => ({ phone: newPhone() }) },
  'POST /auth/verify': { by: ALL, input: codeAskedFor },
  'POST /auth/profile': {
    by: SIGNED_IN,
    input: (s) => ({ name: 'Sara', role: s.caller.user.role ? undefined : 'owner' }),
  },
  'POST /auth/sign-out': { by: SIGNED_IN, spoilsAccount: true },
  'GET /me': { by: SIGNED_IN },
  'PATCH /me': { by: SIGNED_IN },
  'GET /me/deletion': { by: SIGNED_IN },
  'DELETE /me': { by: SIGNED_IN, spoilsAccount: true },
  'POST /photos': { by: ROLES, input: async () => photoForm(await plainImage().png().toBuffer()) },
  'GET /photos/:id': guarded(ALL, photo),
  'GET /notifications': { by: ROLES },
  'POST /notifications/read': { by: ROLES },
  'GET /badges': { by: ROLES },
  'POST /push/register': { by: ROLES, input: { token: 'device' } },

  'GET /units': { by: ALL },
  'GET /units/:id': guarded(ALL, (s) => (s.caller === s.customer ? s.unit : pending(s))),
  'GET /units/:id/reviews': { by: ALL, on: onSale },
  'GET /units/:id/availability': {
    by: ALL,
    on: onSale,
    input: (s) => ({ from: s.day, to: s.day }),
  },
  'GET /owners/:id': { by: ALL, on: group },
  'GET /owners/:id/statement': guarded([...OWNER, ...AGENT], group),
  'GET /owner/group': { by: OWNER },
  'PUT /owner/group': { by: OWNER, input: { legalName: 'Palm Group' }, spoilsAccount: true },
  'GET /owner/units': { by: OWNER },
  'POST /units': { by: OWNER, input: unitRequest() },
  'PATCH /units/:id': guarded(OWNER, approved, { name: 'Renamed' }),
  'POST /units/:id/hide': guarded(OWNER, approved),
  'POST /units/:id/show': guarded(OWNER, hidden),
  'DELETE /units/:id': guarded(OWNER, approved),
  'POST /offers': guarded(OWNER, undefined, async (s) => ({
    unitId: (await approved(s)).id,
    percentOff: 10,
    startsOn: s.day,
    endsOn: s.day,
  })),
  'PATCH /offers/:id': guarded(OWNER, offer, { percentOff: 20 }),
  'DELETE /offers/:id': guarded(OWNER, offer),
  'GET /agent/approvals': { by: AGENT },
  'POST /units/:id/approve': guarded(AGENT, pending),
  'POST /units/:id/send-back': guarded(AGENT, pending, REASON),
  'POST /reviews': guarded(CUSTOMER, undefined, review),

  'POST /bookings': { by: CUSTOMER, input: (s) => bookingRequest(s.unit, { day: s.day }) },
  'GET /bookings': { by: [...CUSTOMER, ...OWNER] },
  'GET /bookings/:id': guarded(ROLES, paid),
  'GET /bookings/:id/activity': guarded(ROLES, paid),
  'POST /bookings/:id/pay': guarded(CUSTOMER, unpaid('card')),
  'POST /bookings/:id/method': guarded(CUSTOMER, unpaid('card'), { method: 'cash' }),
  'POST /bookings/:id/transfer': guarded(CUSTOMER, unpaid('transfer')),
  'POST /bookings/:id/receipt': guarded(CUSTOMER, unpaid('transfer'), async (s) => ({
    receiptUrl: await uploadPhoto(s.customer),
    paymentRef: 'FT2704100',
  })),
  'POST /bookings/:id/confirm': guarded([...OWNER, ...AGENT], disputedTransfer),
  'POST /bookings/:id/reject': guarded([...OWNER, ...AGENT], disputedTransfer, REASON),
  'POST /bookings/:id/cash-received': guarded(OWNER, cashAccepted),
  'GET /bookings/:id/refund': guarded(CUSTOMER, paid),
  'POST /bookings/:id/cancel': guarded(CUSTOMER, paid),
  'GET /wallet': { by: CUSTOMER },
  'GET /activity': { by: ROLES },

  'POST /threads': guarded(ROLES, undefined, async (s) => ({
    kind: 'ticket',
    ticketType: 'complaint',
    text: 'No water',
    bookingId: (await paid(s)).id,
  })),
  'GET /threads': { by: ROLES },
  'GET /threads/:id': guarded(ROLES, ownTicket),
  'GET /threads/:id/messages': guarded(ROLES, ownTicket),
  'POST /threads/:id/messages': guarded(ROLES, ownTicket, { text: 'Hello' }),
  'POST /threads/:id/read': guarded(ROLES, ownTicket),
  'POST /threads/:id/feedback': guarded([...CUSTOMER, ...OWNER], resolved, { solved: true }),
  'GET /threads/:id/case': guarded(AGENT, complaint),
  'POST /threads/:id/assign': guarded(AGENT, complaint, (s) => ({ assigneeId: s.agent.user.id })),
  'POST /threads/:id/credit': guarded(AGENT, complaint, { amount: '10.00', ...REASON }),
  'POST /threads/:id/cancel-booking': guarded(AGENT, complaint, REASON),
  'POST /threads/:id/resolve': guarded(AGENT, complaint),
  'GET /agent/queue': { by: AGENT },
  'POST /agent/queue/next': { by: AGENT },
  'GET /agent/counts': { by: AGENT },
  'GET /agent/agents': { by: AGENT },
  'GET /agent/figures': { by: AGENT },
  'GET /agent/follow-ups': { by: AGENT },
  'POST /agent/follow-ups/:id/dismiss': guarded(AGENT, poorReview),
  'GET /agent/replies': { by: AGENT },
  'POST /agent/replies': { by: AGENT, input: REPLY },
  'PUT /agent/replies/:id': guarded(AGENT, savedReply, REPLY),
  'DELETE /agent/replies/:id': guarded(AGENT, savedReply),
};

/** Returns a function that makes new records for a call, on which the given party can succeed. */
export async function stageOn(server: TestServer) {
  let standing = await unitOnSale(server);
  let scenes = 0;
  return async (call: string, party: string) => {
    const { on, input, spoilsAccount } = EVERY_CALL[call];
    // Each scene has a free day of its own, on a new unit once a year of them is used up.
    if (++scenes % 365 === 0) standing = await unitOnSale(server);
    const day = daysAhead(server, 10 + (scenes % 365));
    const scene: Scene = { server, guest: server.guest, day, ...standing };
    scene.customer = await signInCustomer(server);
    if (party === 'newcomer') scene.newcomer = await signIn(server);
    if (spoilsAccount)
      [scene.owner, scene.agent] = [await signInOwner(server), await signInAgent(server)];
    scene.caller = scene[party];

    const record: Json = await on?.(scene);
    const valid = typeof input === 'function' ? await input(scene) : input;
    const [method, path] = call.split(' ');
    const send = (client: Client, body = valid, id = record?.id) =>
      client[method.toLowerCase()](
        path.replace(':id', () => id),
        body,
      );
    return { caller: scene.caller, valid, send };
  };
}
