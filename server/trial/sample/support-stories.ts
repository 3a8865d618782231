import { riyadhHour } from '@chalet/core/riyadh-time';
import type { ThreadRequest, Topic, Wanted } from '@chalet/core/wire/threads';
import { now } from '../../src/config/clock';
import { openThread } from '../../src/services/threads/open';
import { sendMessage } from '../../src/services/threads/send';
import { reportOverdueReceipts } from '../../src/services/tickets/deadlines';
import { giveFeedback, resolveTicket } from '../../src/services/tickets/resolve';
import { creditTicket } from '../../src/services/tickets/settle';
import type { PersonKey } from './accounts';
import type { Scene } from './pictures/draw-picture';
import { SETTLED, type Settled } from './settled-complaints';
import { bookByTransfer, bookedAhead, type Stay } from './stays';
import { minutesLater, type Story } from './timeline';
import { uploadPicture, type World } from './world';

interface Complaint {
  stay: Stay;
  minutesAgo: number;
  topic: Topic;
  wanted: Wanted;
  text: string;
  photo?: Scene;
}

const HOUR = 60;
const DAY = 24 * HOUR;

/** Returns the ticket's id. */
async function* complain(world: World, complaint: Complaint): AsyncGenerator<Date, string> {
  const { stay, minutesAgo, photo, ...said } = complaint;
  const [customerKey, unit] = stay;
  const customer = world.people[customerKey];
  const raisedAt = minutesLater(-minutesAgo);
  const bookingId = yield* bookedAhead(world, stay);
  yield raisedAt;
  const photoUrls = photo ? [await uploadPicture(customer, photo, unit)] : [];
  return (await openThread(customer, { kind: 'ticket', bookingId, photoUrls, ...said })).id;
}

async function* unanswered(world: World, complaint: Complaint): Story {
  yield* complain(world, complaint);
}

async function* ownerAsked(world: World): Story {
  const id = yield* complain(world, {
    stay: ['noura', 'sidra', -2],
    minutesAgo: 5 * HOUR,
    topic: 'cleanliness',
    wanted: 'refund',
    text: 'استلمنا الشاليه والمطبخ لم يُنظَّف بعد الضيوف السابقين.',
  });
  yield minutesLater(25);
  await sendMessage(world.agent, id, { text: 'نعتذر منك يا نورة. سأسأل المالك وأعود إليك اليوم.' });
  await sendMessage(world.agent, id, {
    audience: 'owner',
    text: 'تقول العميلة إن المطبخ لم يكن نظيفًا عند الدخول. ما الذي حدث؟',
  });
}

async function* settled(world: World, [stay, topic, text, riyals, reason]: Settled): Story {
  const [customer, , daysFromToday] = stay;
  const minutesAgo = -(daysFromToday + 2) * DAY;
  const id = yield* complain(world, { stay, minutesAgo, topic, text, wanted: 'refund' });
  yield minutesLater(35);
  await creditTicket(world.agent, id, { amount: riyals * 100, walletPart: 0, reason });
  await resolveTicket(world.agent, id, { outcome: 'credited' });
  yield minutesLater(50);
  await giveFeedback(world.people[customer], id, true);
}

async function* receiptIgnored(world: World): Story {
  yield minutesLater(-49 * HOUR);
  await bookByTransfer(world, ['sara', 'halfMoon', 12], 'FT71904420');
  yield minutesLater(48 * HOUR + 1);
  await reportOverdueReceipts();
}

async function* written(
  world: World,
  by: PersonKey,
  minutesAgo: number,
  request: ThreadRequest,
): Story {
  yield minutesLater(-minutesAgo);
  await openThread(world.people[by], request);
}

export function supportStories(world: World): Story[] {
  const tonight = riyadhHour(now()) < 13 ? -1 : 0;
  return [
    unanswered(world, {
      stay: ['khalid', 'wadi', tonight],
      minutesAgo: 4,
      topic: 'access',
      wanted: 'fix',
      photo: 'locked_gate',
      text: 'نحن عند البوابة ومعي الأطفال، وهي مقفلة والحارس لا يرد.',
    }),
    unanswered(world, {
      stay: ['omar', 'corniche', -2],
      minutesAgo: 22,
      topic: 'safety',
      wanted: 'heard',
      text: 'One goal is not anchored and tipped over during our match. Someone will get hurt.',
    }),
    unanswered(world, {
      stay: ['hind', 'waha', -2],
      minutesAgo: 3 * HOUR,
      topic: 'not_as_described',
      wanted: 'refund',
      photo: 'empty_pool',
      text: 'حجزنا المزرعة من أجل المسبح ووجدناه فارغًا طوال الإقامة.',
    }),
    ownerAsked(world),
    receiptIgnored(world),
    ...SETTLED.map((settlement) => settled(world, settlement)),
    written(world, 'majed', 9 * HOUR, {
      kind: 'ticket',
      ticketType: 'suggestion',
      text: 'ليتكم تضيفون حجزًا أسبوعيًا ثابتًا للملاعب.',
    }),
    written(world, 'lama', 6 * HOUR, {
      kind: 'ticket',
      ticketType: 'question',
      text: 'How do I close Dana Hall for a week of repainting?',
    }),
    written(world, 'noura', 2 * HOUR, {
      kind: 'inquiry',
      ownerGroupId: world.units.layali.ownerGroupId,
      text: 'هل يمكن زيارة قاعة ليالي نجد قبل الحفل؟',
    }),
  ];
}
