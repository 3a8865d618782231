import type { ComponentType } from 'react';
import { ApprovalsScreen } from '../screens/agent/approvals-screen';
import { CaseScreen } from '../screens/agent/case-screen';
import { FiguresScreen } from '../screens/agent/figures-screen';
import { FollowUpsScreen } from '../screens/agent/follow-ups-screen';
import { QueueScreen } from '../screens/agent/queue-screen';
import { SavedRepliesScreen } from '../screens/agent/saved-replies-screen';
import { AccountScreen } from '../screens/common/account-screen';
import { ActivityScreen } from '../screens/common/activity-screen';
import { InquiriesScreen } from '../screens/common/inquiries-screen';
import { InquiryScreen } from '../screens/common/inquiry-screen';
import { NewTicketScreen } from '../screens/common/new-ticket-screen';
import { NotificationsScreen } from '../screens/common/notifications-screen';
import { StatementScreen } from '../screens/common/statement-screen';
import { SupportScreen } from '../screens/common/support-screen';
import { TicketScreen } from '../screens/common/ticket-screen';
import { BookingDetailScreen } from '../screens/customer/booking-detail-screen';
import { BookingsScreen } from '../screens/customer/bookings-screen';
import { CheckoutScreen } from '../screens/customer/checkout-screen';
import { ExploreScreen } from '../screens/customer/explore-screen';
import { NewInquiryScreen } from '../screens/customer/new-inquiry-screen';
import { OwnerProfileScreen } from '../screens/customer/owner-profile-screen';
import { RateScreen } from '../screens/customer/rate-screen';
import { ScheduleScreen } from '../screens/customer/schedule-screen';
import { SearchScreen } from '../screens/customer/search-screen';
import { TransferScreen } from '../screens/customer/transfer-screen';
import { UnitDetailScreen } from '../screens/customer/unit-detail-screen';
import { WalletScreen } from '../screens/customer/wallet-screen';
import { GroupProfileScreen } from '../screens/owner/group-profile-screen';
import { OfferEditorScreen } from '../screens/owner/offer-editor-screen';
import { OwnerBookingsScreen } from '../screens/owner/owner-bookings-screen';
import { OwnerHomeScreen } from '../screens/owner/owner-home-screen';
import { OwnerUnitsScreen } from '../screens/owner/owner-units-screen';
import { UnitEditorScreen } from '../screens/owner/unit-editor-screen';
import { VerifyPaymentScreen } from '../screens/owner/verify-payment-screen';
import type { ScreenName, ScreenProps } from './routes';

export const SCREENS: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
  Account: AccountScreen,
  Notifications: NotificationsScreen,
  Activity: ActivityScreen,
  Support: SupportScreen,
  NewTicket: NewTicketScreen,
  Ticket: TicketScreen,
  Inquiries: InquiriesScreen,
  Inquiry: InquiryScreen,
  Statement: StatementScreen,
  Explore: ExploreScreen,
  Search: SearchScreen,
  UnitDetail: UnitDetailScreen,
  OwnerProfile: OwnerProfileScreen,
  NewInquiry: NewInquiryScreen,
  Schedule: ScheduleScreen,
  Checkout: CheckoutScreen,
  Bookings: BookingsScreen,
  BookingDetail: BookingDetailScreen,
  Transfer: TransferScreen,
  Rate: RateScreen,
  Wallet: WalletScreen,
  OwnerHome: OwnerHomeScreen,
  OwnerBookings: OwnerBookingsScreen,
  VerifyPayment: VerifyPaymentScreen,
  OwnerUnits: OwnerUnitsScreen,
  UnitEditor: UnitEditorScreen,
  OfferEditor: OfferEditorScreen,
  GroupProfile: GroupProfileScreen,
  Queue: QueueScreen,
  Case: CaseScreen,
  Approvals: ApprovalsScreen,
  FollowUps: FollowUpsScreen,
  Figures: FiguresScreen,
  SavedReplies: SavedRepliesScreen,
};
