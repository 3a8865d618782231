import fc from 'fast-check';
import { audiencesOf } from '../src/tickets/audience';
import { clockAfter, clockAt, STOPPED_CLOCK } from '../src/tickets/reply-clock';
import { fillSavedReply } from '../src/tickets/saved-reply';
import { isMoreUrgent, moreUrgentTopic, urgencyAt } from '../src/tickets/urgency';

const hour = (hours) => new Date(Date.UTC(2027, 1, 10) + Math.round(hours * 3_600_000));
const complaint = (topic, startHour = 1000, state = 'confirmed') => ({
  ticketType: 'complaint',
  topic,
  booking: { state, start: hour(startHour), end: hour(startHour + 20) },
});
const play = (facts, ...events) =>
  events.reduce((clock, [at, event]) => clockAfter(event, clock, facts, hour(at)), STOPPED_CLOCK);

describe('urgency', () => {
  test.each([
    ['safety', complaint('safety'), 'urgent'],
    ['payment', complaint('payment'), 'high'],
    ['another topic', complaint('access'), 'normal'],
    ['a start in just over 24 hours', complaint('access', 24.01), 'normal'],
    ['a start in 24 hours', complaint('access', 24), 'high'],
    ['a start in just over 3 hours', complaint('access', 3.01), 'high'],
    ['payment, with a start in 3 hours', complaint('payment', 3), 'urgent'],
    ['a stay under way', complaint('other', -19.99), 'urgent'],
    ['a stay that has just ended', complaint('other', -20), 'normal'],
    ['a cancelled booking', complaint('access', 1, 'cancelled'), 'normal'],
    ['payment on a rejected booking', complaint('payment', 1, 'rejected'), 'high'],
    ['safety with no booking', { ...complaint('safety'), booking: null }, 'urgent'],
    ['a question', { ...complaint('safety', 1), ticketType: 'question' }, 'normal'],
  ])('%s', (_name, facts, urgency) => {
    expect(urgencyAt(facts, hour(0))).toBe(urgency);
  });

  test.each([
    ['access', 'safety', 'safety'],
    ['safety', 'payment', 'safety'],
    ['access', 'cleanliness', 'access'],
    ['other', 'cleanliness', 'cleanliness'],
  ])('%s joined by %s is about %s', (first, second, kept) => {
    expect(moreUrgentTopic(first, second)).toBe(kept);
  });
});

describe('the reply clock', () => {
  const calm = complaint('cleanliness');
  const raised = [0, 'requester_wrote'];
  const answered = [raised, [1, 'agent_replied']];
  const ownerAsked = [...answered, [2, 'agent_asked_owner']];
  const resolved = [raised, [1, 'resolved']];

  test.each([
    ['during their wait does not lengthen it', 20, 26],
    ['after their wait starts a new one', 30, 54],
  ])('chasing a silent owner %s', (_name, chasedAt, backAt) => {
    const facts = complaint('access');
    const clock = play(facts, ...ownerAsked, [chasedAt, 'agent_asked_owner']);
    const turns = [backAt - 0.01, backAt].map((at) => clockAt(clock, facts, hour(at)).turn);
    expect(turns).toEqual(['owner', 'support']);
  });

  test.each([
    ['a new ticket', [raised], 'support', 24],
    ['a second message', [raised, [5, 'requester_wrote']], 'support', 24],
    ['the owner asked before any reply', [raised, [1, 'agent_asked_owner']], 'support', 24],
    ['a reply', answered, 'requester', null],
    ['the owner asked after a reply', ownerAsked, 'owner', null],
    ['a reply while the owner is awaited', [...ownerAsked, [3, 'agent_replied']], 'owner', null],
    ['the answer of the owner', [...ownerAsked, [3, 'owner_wrote']], 'support', 27],
    [
      'the owner asked again',
      [...ownerAsked, [3, 'owner_wrote'], [4, 'agent_asked_owner']],
      'owner',
      null,
    ],
    [
      'that answer passed on',
      [...ownerAsked, [3, 'owner_wrote'], [4, 'agent_replied']],
      'requester',
      null,
    ],
    ['a ticket that an agent opens', [[0, 'agent_opened']], 'requester', null],
    ['resolving', resolved, null, null],
    [
      'others writing once it is resolved',
      [...resolved, [2, 'owner_wrote'], [3, 'agent_replied']],
      null,
      null,
    ],
    ['reopening a week later', [...resolved, [168, 'requester_wrote']], 'support', 192],
  ])('after %s', (_name, events, turn, due) => {
    expect(play(calm, ...events)).toMatchObject({ turn, replyDueAt: due && hour(due) });
  });

  test.each([
    ['the requester', calm, answered, 25, 49],
    ['the requester of an urgent ticket', complaint('safety'), answered, 25, 25.25],
    ['the owner', calm, ownerAsked, 26, 50],
    ['the owner on an urgent ticket', complaint('safety'), ownerAsked, 2.25, 2.5],
    ['the owner on a ticket that turns urgent', complaint('access', 13), ownerAsked, 10, 10.25],
  ])('silence from %s starts a new clock', (_name, facts, events, back, due) => {
    const clock = play(facts, ...events);
    expect(clockAt(clock, facts, hour(back - 0.01)).turn).toBe(clock.turn);
    expect(clockAt(clock, facts, hour(back))).toMatchObject({
      turn: 'support',
      replyDueAt: hour(due),
    });
  });

  test('a reply after the silence of the owner gives them a new wait', () => {
    const clock = play(calm, ...ownerAsked, [30, 'agent_replied']);
    expect(clock).toMatchObject({ turn: 'owner', recheckAt: hour(54) });
  });

  test('a rise brings the due time forward from the moment of the rise, never back', () => {
    const near = complaint('access', 30);
    expect(clockAt(play(near, raised), near, hour(7))).toMatchObject({
      urgency: 'high',
      replyDueAt: hour(8),
    });
    const far = complaint('access', 47);
    expect(clockAt(play(far, raised), far, hour(23))).toMatchObject({
      urgency: 'high',
      replyDueAt: hour(24),
    });
  });

  test('urgency falls only once the reply is given', () => {
    const ending = complaint('access', -19);
    expect(play(ending, raised, [5, 'requester_wrote']).urgency).toBe('urgent');
    expect(play(ending, raised, [5, 'agent_replied']).urgency).toBe('normal');
  });

  test('in any history, no open ticket is forgotten and no owed reply is put off', () => {
    const event = fc.constantFrom(
      'requester_wrote',
      'owner_wrote',
      'agent_replied',
      'agent_asked_owner',
      'resolved',
    );
    const history = fc.array(fc.tuple(fc.nat(120), event), { maxLength: 12 });
    const property = fc.property(fc.integer({ min: -30, max: 90 }), history, (start, events) => {
      const facts = complaint('access', start);
      let clock = play(facts, raised);
      let hours = 0;
      for (const [quarters, happening] of events) {
        hours += quarters / 4;
        const before = clock;
        clock = clockAfter(happening, before, facts, hour(hours));
        expect(clock.replyDueAt !== null).toBe(clock.turn === 'support');
        if (before.replyDueAt && clock.replyDueAt) {
          expect(+clock.replyDueAt).toBeLessThanOrEqual(+before.replyDueAt);
          expect(isMoreUrgent(before.urgency, clock.urgency)).toBe(false);
        }
        if (clock.turn) expect(clockAt(clock, facts, hour(hours + 24)).turn).toBe('support');
      }
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});

test.each([
  ['ticket', 'requester', ['requester']],
  ['ticket', 'owner', ['owner']],
  ['ticket', 'desk', ['requester', 'owner', 'internal']],
  ['inquiry', 'requester', ['requester']],
  ['inquiry', 'owner', ['requester']],
  ['inquiry', 'desk', []],
])('on a thread of kind %s the %s reads %j', (kind, seat, audiences) => {
  expect(audiencesOf(kind, seat)).toEqual(audiences);
});

describe('a saved reply', () => {
  test.each(['<b>x</b>', '{{name}}', '{unit}', '$t(a)', '$&', "'; --"])(
    'keeps the name %s as typed',
    (name) => {
      const values = { name, unit: 'استراحة الأمل', reference: 'T100001' };
      expect(fillSavedReply('{name}: {unit} ({reference}) {other}', values)).toBe(
        `${name}: استراحة الأمل (T100001) {other}`,
      );
    },
  );

  test('closes the gap of a missing value', () => {
    expect(
      fillSavedReply('Hello {name}, welcome', { name: null, unit: null, reference: 'T1' }),
    ).toBe('Hello, welcome');
  });
});
