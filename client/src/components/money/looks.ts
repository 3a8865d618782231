import Banknote from 'lucide-react-native/icons/banknote';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import type { Look } from './record-card';

const REFUND: Look = { icon: RotateCcw, tone: 'success' };
const CONFIRMED: Look = { icon: Check, tone: 'success' };
const ENDED: Look = { icon: X, tone: 'danger' };

export const ENTRY_LOOKS = {
  cancel_refund: REFUND,
  payment_returned: REFUND,
  breach_credit: { icon: HeartHandshake, tone: 'success' },
  booking_payment: { icon: Wallet, tone: 'primary' },
} satisfies Record<string, Look>;

/** By the event's type. The server words every event, so one that is not here still reads well. */
export const EVENT_LOOKS: Record<string, Look> = {
  booking_created: { icon: CalendarCheck, tone: 'primary' },
  cash_requested: { icon: Banknote, tone: 'warning' },
  transfer_started: { icon: Landmark, tone: 'warning' },
  receipt_sent: { icon: ReceiptText, tone: 'warning' },
  card_payment: { icon: CreditCard, tone: 'success' },
  card_refused: { icon: CreditCard, tone: 'danger' },
  cash_received: { icon: Banknote, tone: 'success' },
  booking_confirmed: CONFIRMED,
  cash_accepted: CONFIRMED,
  transfer_verified: CONFIRMED,
  late_transfer_verified: CONFIRMED,
  booking_completed: { icon: Flag, tone: 'info' },
  booking_expired: { icon: Clock, tone: 'danger' },
  booking_withdrawn: ENDED,
  booking_cancelled: ENDED,
  booking_cancelled_by_support: ENDED,
  booking_rejected: ENDED,
  receipt_rejected: ENDED,
  wallet_payment: ENTRY_LOOKS.booking_payment,
  breach_credit: ENTRY_LOOKS.breach_credit,
  refund: REFUND,
  surplus_refund: REFUND,
  wallet_part_refund: REFUND,
};
