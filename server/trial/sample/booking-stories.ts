import { cancelBooking } from '../../src/services/bookings/cancel';
import { confirmBooking, rejectBooking } from '../../src/services/bookings/decisions';
import { startTransfer } from '../../src/services/bookings/transfer';
import { addReview } from '../../src/services/reviews/reviews';
import { book, bookByTransfer, bookedAhead, dayAt, type Stay } from './stays';
import { minutesLater, type Story } from './timeline';
import type { World } from './world';

const REVIEWED: [Stay, stars: number, text: string][] = [
  [['noura', 'sawda', -24], 5, 'إطلالة تردّ الروح، والكوخ دافئ ونظيف.'],
  [['khalid', 'sidra', -22], 5, 'المسبح نظيف والخصوصية ممتازة. سنكررها.'],
  [['hind', 'sidra', -15], 4, 'مكان جميل، وينقصه بعض أدوات المطبخ.'],
  [['sara', 'sidra', -8], 5, 'Just like the pictures. The children lived in the pool.'],
  [['omar', 'coral', -19], 5, 'Steps from the water, and check-in took a minute.'],
  [['majed', 'coral', -11], 4, 'الموقع رائع، والمواقف قليلة.'],
  [['majed', 'nujum', -17], 5, 'أفضل أرضية لعبنا عليها.'],
  [['omar', 'nujum', -9], 4, 'Great lights. The showers could be warmer.'],
  [['khalid', 'corniche', -13], 4, 'ملعب مرتب وهواء البحر يكفي.'],
  [['hind', 'thurayya', -20], 5, 'ليلة لا تُنسى، والطاقم قمة في الذوق.'],
  [['sara', 'pearl', -26], 4, 'A beautiful room, though parking was slow.'],
  [['sara', 'sandstone', -16], 5, 'The quietest night we have had in years.'],
  [['khalid', 'hada', -7], 4, 'جو عليل وجلسات مريحة.'],
  [['majed', 'nafud', -3], 2, 'المكيف في المجلس لا يبرّد، ولم يرد علينا أحد.'],
  [['omar', 'harbour', -4], 1, 'Half the lights were off and the net was torn.'],
];

async function* reviewed(world: World, [stay, stars, text]: (typeof REVIEWED)[number]): Story {
  const [customer, , daysFromToday] = stay;
  const bookingId = yield* bookedAhead(world, stay);
  yield dayAt(world, daysFromToday + 1, 14);
  await addReview(world.people[customer], { bookingId, stars, text });
}

/** Leaves the sample customer a booking in each state, and money in the wallet. */
async function* oneInEachState(world: World): Story {
  const { noura, faisal } = world.people;
  const threeHoursAgo = minutesLater(-180);
  const calledOff = yield* bookedAhead(world, ['noura', 'qimma', -10]);
  yield minutesLater(300);
  await cancelBooking(calledOff, noura);
  yield* bookedAhead(world, ['noura', 'amal', -3]);
  yield* bookedAhead(world, ['noura', 'coral', 9]);

  const mistaken = await bookByTransfer(world, ['noura', 'yasmin', 6], 'FT88120457');
  yield minutesLater(90);
  await rejectBooking(mistaken, faisal, 'الإيصال المرفق يخص تحويلًا إلى حساب آخر.');

  yield threeHoursAgo;
  await bookByTransfer(world, ['noura', 'wadi', 16], 'FT90331862');
  await startTransfer(await book(world, ['noura', 'layali', 75], 'transfer'), noura);
}

/** Gives the sample owner guests today, and a request to decide. */
async function* ownersDay(world: World): Story {
  const anHourAgo = minutesLater(-60);
  yield* bookedAhead(world, ['hind', 'amal', 0]);
  await confirmBooking(await book(world, ['omar', 'nujum', 0], 'cash'), world.people.faisal);
  yield anHourAgo;
  await book(world, ['majed', 'sidra', 5], 'cash');
}

export function bookingStories(world: World): Story[] {
  return [
    ...REVIEWED.map((review) => reviewed(world, review)),
    oneInEachState(world),
    ownersDay(world),
  ];
}
