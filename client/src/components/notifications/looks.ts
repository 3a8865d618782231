import type { NotificationTarget } from '@chalet/core/wire/notifications';
import type { LucideIcon } from 'lucide-react-native';
import { PLACE_ICONS } from '../../navigation/place-icons';
import type { Tone } from '../ui/tones';

export const NOTIFICATION_LOOKS: Record<
  NotificationTarget['kind'],
  { icon: LucideIcon; tone: Tone }
> = {
  booking: { icon: PLACE_ICONS.Bookings, tone: 'primary' },
  ticket: { icon: PLACE_ICONS.Support, tone: 'info' },
  inquiry: { icon: PLACE_ICONS.Inquiries, tone: 'info' },
  unit: { icon: PLACE_ICONS.OwnerUnits, tone: 'warning' },
  wallet: { icon: PLACE_ICONS.Wallet, tone: 'success' },
};
