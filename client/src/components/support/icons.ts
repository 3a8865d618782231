import type { Thread, TicketType, Topic } from '@chalet/core/wire/threads';
import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SprayCan from 'lucide-react-native/icons/spray-can';

export const TOPIC_ICONS: Record<Topic, LucideIcon> = {
  access: KeyRound,
  not_as_described: SearchX,
  cleanliness: SprayCan,
  safety: ShieldAlert,
  payment: CreditCard,
  other: MessageCircleMore,
};

export const TYPE_ICONS: Record<TicketType, LucideIcon> = {
  complaint: MessageCircleWarning,
  suggestion: Lightbulb,
  question: MessageCircleQuestionMark,
};

export function iconOf({ topic, ticketType }: Thread): LucideIcon {
  return topic ? TOPIC_ICONS[topic] : TYPE_ICONS[ticketType ?? 'question'];
}
