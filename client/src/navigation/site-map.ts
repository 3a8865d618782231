import type { Role } from '@chalet/core/wire/accounts';
import type { Place } from './place-icons';
import type { ScreenName } from './routes';

interface RoleMap {
  /** The first is the role's home. */
  tabs: Place[];
  /** Listed on Account, and under the tabs in the side bar. */
  more: Place[];
  /** Reached from other screens. */
  inner: ScreenName[];
}

export const SITE_MAP: Record<Role, RoleMap> = {
  customer: {
    tabs: ['Explore', 'Bookings', 'Wallet', 'Account'],
    more: ['Support', 'Inquiries', 'Notifications', 'Activity'],
    inner: [
      'Search',
      'UnitDetail',
      'OwnerProfile',
      'Schedule',
      'Checkout',
      'BookingDetail',
      'Transfer',
      'Rate',
      'NewTicket',
      'Ticket',
      'NewInquiry',
      'Inquiry',
    ],
  },
  owner: {
    tabs: ['OwnerHome', 'OwnerUnits', 'Inquiries', 'Support', 'Activity'],
    more: ['OwnerBookings', 'Statement', 'GroupProfile', 'Notifications', 'Account'],
    inner: ['VerifyPayment', 'UnitEditor', 'OfferEditor', 'NewTicket', 'Ticket', 'Inquiry'],
  },
  agent: {
    tabs: ['Queue', 'Approvals', 'FollowUps', 'Figures', 'Account'],
    more: ['SavedReplies', 'Notifications'],
    inner: ['Case', 'Statement'],
  },
};

/** The place of each inner screen that does not belong under the role's home. */
const PARENTS: Partial<Record<string, Place>> = {
  BookingDetail: 'Bookings',
  Transfer: 'Bookings',
  Rate: 'Bookings',
  NewTicket: 'Support',
  Ticket: 'Support',
  NewInquiry: 'Inquiries',
  Inquiry: 'Inquiries',
  VerifyPayment: 'OwnerBookings',
  UnitEditor: 'OwnerUnits',
  OfferEditor: 'OwnerUnits',
} satisfies Partial<Record<ScreenName, Place>>;

/** Where a screen belongs in the role's menu, however it was reached. */
export function placeOf(role: Role, screen = ''): Place | undefined {
  const { tabs, more } = SITE_MAP[role];
  return [...tabs, ...more].find((place) => place === screen) ?? PARENTS[screen] ?? tabs[0];
}

export function isTab(role: Role, name: ScreenName): boolean {
  return SITE_MAP[role].tabs.some((tab) => tab === name);
}
