import { account } from './en/account';
import { bookings } from './en/bookings';
import { checkout, schedule } from './en/checkout';
import { common } from './en/common';
import { desk } from './en/desk';
import { money } from './en/money';
import { ownerBookings } from './en/owner-bookings';
import { ownerTools } from './en/owner-tools';
import { photos } from './en/photos';
import { support } from './en/support';
import { units } from './en/units';

export const en = {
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
