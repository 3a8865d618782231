import type { BookingSummary } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { dotted } from './ticket-words';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { UnitPhoto } from '../units/unit-photo';

/** Kept low, so that the topics and the text fit on a small phone's first screen. */
export function ReportedBooking({
  booking: { unit, start, reference },
}: {
  booking: BookingSummary;
}): ReactElement {
  const format = useFormat();
  return (
    <Card className="flex-row items-center p-2">
      <UnitPhoto url={unit.photo} category={unit.category} className="h-12 w-12 rounded-lg" />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-bold">
          {unit.name}
        </Text>
        <Text variant="caption">{dotted(format.dateTime(start), reference)}</Text>
      </View>
    </Card>
  );
}
