import { account } from './ar/account';
import { bookings } from './ar/bookings';
import { checkout, schedule } from './ar/checkout';
import { common } from './ar/common';
import { desk } from './ar/desk';
import { money } from './ar/money';
import { ownerBookings } from './ar/owner-bookings';
import { ownerTools } from './ar/owner-tools';
import { photos } from './ar/photos';
import { support } from './ar/support';
import { units } from './ar/units';

export const ar = {
  account,
  bookings,
  checkout,
  common,
  desk,
  money,
  ownerBookings,
  ownerTools,
  photos,
  schedule,
  support,
  units,
};
