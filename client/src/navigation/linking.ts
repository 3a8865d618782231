import type { Role } from '@chalet/core/wire/accounts';
import type { LinkingOptions } from '@react-navigation/native';
import type { ScreenName, StackParams } from './routes';
import { SITE_MAP } from './site-map';

const PATHS: Record<ScreenName, string> = {
  Account: 'account',
  Notifications: 'notifications',
  Activity: 'activity',
  Support: 'support',
  NewTicket: 'support/new',
  Ticket: 'support/:threadId',
  Inquiries: 'inquiries',
  Inquiry: 'inquiries/:threadId',
  Statement: 'statement',

  Explore: '',
  Search: 'search',
  UnitDetail: 'units/:unitId',
  OwnerProfile: 'owners/:ownerGroupId',
  NewInquiry: 'owners/:ownerGroupId/ask',
  Schedule: 'units/:unitId/schedule',
  Checkout: 'units/:unitId/checkout',
  Bookings: 'bookings',
  BookingDetail: 'bookings/:bookingId',
  Transfer: 'bookings/:bookingId/transfer',
  Rate: 'bookings/:bookingId/rate',
  Wallet: 'wallet',

  OwnerHome: '',
  OwnerBookings: 'bookings',
  VerifyPayment: 'bookings/:bookingId',
  OwnerUnits: 'units',
  UnitEditor: 'units/edit/:unitId?',
  OfferEditor: 'units/:unitId/offers',
  GroupProfile: 'group',

  Queue: '',
  Case: 'cases/:threadId',
  Approvals: 'approvals',
  FollowUps: 'follow-ups',
  Figures: 'figures',
  SavedReplies: 'replies',
};

const readFlag = (text: string): boolean => text === 'true';
const FLAGS = { hasOffer: readFlag };

function pathsOf(names: ScreenName[]): Record<string, { path: string }> {
  return Object.fromEntries(names.map((name) => [name, { path: PATHS[name], parse: FLAGS }]));
}

export function linkingFor(role: Role): LinkingOptions<StackParams> {
  const { tabs, more, inner } = SITE_MAP[role];
  return {
    prefixes: ['chaletstadium://'],
    config: {
      path: 'app',
      // A screen opened by its address has the tabs under it, so Back leads home.
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf([...more, ...inner]) },
    },
  };
}
