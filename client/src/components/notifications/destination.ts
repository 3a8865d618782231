import type { Role } from '@chalet/core/wire/accounts';
import type { NotificationTarget } from '@chalet/core/wire/notifications';
import type { ScreenName, ScreenParams } from '../../navigation/routes';

type Destination = {
  [Name in ScreenName]: { name: Name; params?: ScreenParams[Name] };
}[ScreenName];

/** The screen on which this role sees what a notification is about. */
export function destinationOf(
  { kind, id }: NotificationTarget,
  role: Role,
): Destination | undefined {
  const conversations = {
    ticket: { name: 'Ticket', params: { threadId: id } },
    inquiry: { name: 'Inquiry', params: { threadId: id } },
  } as const;
  const byRole: Record<Role, Partial<Record<typeof kind, Destination>>> = {
    customer: {
      ...conversations,
      booking: { name: 'BookingDetail', params: { bookingId: id } },
      unit: { name: 'UnitDetail', params: { unitId: id } },
      wallet: { name: 'Wallet' },
    },
    owner: {
      ...conversations,
      booking: { name: 'VerifyPayment', params: { bookingId: id } },
      unit: { name: 'OwnerUnits' },
    },
    agent: {
      ticket: { name: 'Case', params: { threadId: id } },
      unit: { name: 'Approvals' },
    },
  };
  return byRole[role][kind];
}
