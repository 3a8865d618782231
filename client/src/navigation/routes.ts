import type { Day, Instant } from '@chalet/core/riyadh-time';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SearchFilters } from '../store/units/filters';

/** Every screen, with its parameters. They travel in the URL, so each is text or a flag. */
export type ScreenParams = {
  Account: undefined;
  Notifications: undefined;
  Activity: undefined;
  Support: undefined;
  NewTicket: { bookingId?: string } | undefined;
  Ticket: { threadId: string };
  Inquiries: undefined;
  Inquiry: { threadId: string };
  Statement: { ownerGroupId?: string } | undefined;

  Explore: undefined;
  Search: SearchFilters | undefined;
  UnitDetail: { unitId: string; from?: Day; to?: Day };
  OwnerProfile: { ownerGroupId: string };
  NewInquiry: { ownerGroupId: string };
  Schedule: { unitId: string; from?: Day; to?: Day; takenStart?: Instant; takenEnd?: Instant };
  Checkout: { unitId: string; start: Instant; end: Instant };
  Bookings: undefined;
  BookingDetail: { bookingId: string };
  Transfer: { bookingId: string };
  Rate: { bookingId: string };
  Wallet: undefined;

  OwnerHome: undefined;
  OwnerBookings: { view?: string } | undefined;
  VerifyPayment: { bookingId: string };
  OwnerUnits: undefined;
  UnitEditor: { unitId?: string } | undefined;
  OfferEditor: { unitId: string };
  GroupProfile: undefined;

  Queue: { threadId?: string } | undefined;
  Case: { threadId: string };
  Approvals: undefined;
  FollowUps: undefined;
  Figures: undefined;
  SavedReplies: undefined;
};

export type ScreenName = keyof ScreenParams;
export type StackParams = ScreenParams & { Tabs: NavigatorScreenParams<ScreenParams> | undefined };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;
type AppNavigation = NativeStackNavigationProp<StackParams>;

/** A tab is reached through its navigator: `popTo('Tabs', { screen: 'Wallet' })`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
