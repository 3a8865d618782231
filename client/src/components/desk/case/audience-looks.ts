import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import { TONES } from '../../ui/tones';

/** The composer takes the colour and icon of the bubble that it will make. */
export const AUDIENCE_LOOKS = {
  requester: { ...TONES.primary, fill: 'bg-card', line: 'border-link', icon: MessageCircle },
  owner: { ...TONES.info, line: 'border-info', icon: Store },
  internal: { ...TONES.warning, line: 'border-warning', icon: Lock },
};
