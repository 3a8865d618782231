import type { ActivityEvent } from '@chalet/core/wire/activity';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import { keepOrder } from '../../i18n/keep-order';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useGo } from '../../navigation/use-go';
import { useRole } from '../../store/hooks';
import { destinationOf } from '../notifications/destination';
import { Money } from '../ui/money';
import { Text } from '../ui/text';
import { EVENT_LOOKS } from './looks';
import { RecordCard, type Look } from './record-card';

export function EventCard({ event }: { event: ActivityEvent }): ReactElement {
  const format = useFormat();
  const go = useGo();
  const role = useRole();
  const { type, text, amount, threadId, bookingId } = event;
  const id = threadId ?? bookingId;
  const link = id && destinationOf({ kind: threadId ? 'ticket' : 'booking', id }, role);
  const plain: Look = threadId
    ? { icon: PLACE_ICONS.Support, tone: 'info' }
    : { icon: PLACE_ICONS.Activity, tone: 'neutral' };
  return (
    <RecordCard
      look={EVENT_LOOKS[type] ?? plain}
      about={event}
      when={format.time(event.at)}
      onPress={link ? () => go(link.name, link.params) : undefined}
    >
      <Text variant="small">{keepOrder(text)}</Text>
      {amount && !text.includes(format.money(amount)) && (
        <Money amount={amount} variant="small" className="font-bold" />
      )}
    </RecordCard>
  );
}
