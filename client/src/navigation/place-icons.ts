import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Compass from 'lucide-react-native/icons/compass';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Inbox from 'lucide-react-native/icons/inbox';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

export const PLACE_ICONS = {
  Explore: Compass,
  Bookings: CalendarCheck,
  Wallet,
  Account: UserRound,
  Support: LifeBuoy,
  Inquiries: MessagesSquare,
  Activity: ScrollText,
  Notifications: Bell,
  OwnerHome: House,
  OwnerUnits: Building,
  OwnerBookings: CalendarCheck,
  Statement: ReceiptText,
  GroupProfile: IdCard,
  Queue: Inbox,
  Approvals: ClipboardCheck,
  FollowUps: HeartHandshake,
  Figures: ChartColumn,
  SavedReplies: MessageSquareText,
};

/** A screen that a menu leads to. */
export type Place = keyof typeof PLACE_ICONS;
