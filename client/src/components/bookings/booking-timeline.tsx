import type { ActivityEvent } from '@chalet/core/wire/activity';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { keepOrder } from '../../i18n/keep-order';
import { Text } from '../ui/text';
import { RailStep } from './rail-step';

/** A booking's log, oldest first. */
export function BookingTimeline({ events }: { events: ActivityEvent[] }): ReactElement {
  const format = useFormat();
  return (
    <View role="list">
      {events.map((event, index) => {
        const last = index === events.length - 1;
        return (
          <RailStep key={event.id} last={last} color={last ? 'link' : 'outline'}>
            <Text variant="small">{keepOrder(event.text)}</Text>
            <Text variant="caption">{format.dateTime(event.at)}</Text>
          </RailStep>
        );
      })}
    </View>
  );
}
