import { periodOf } from '@chalet/core/booking/selection';
import { riyadhDay, type Instant } from '@chalet/core/riyadh-time';
import { priceUnitOf } from '@chalet/core/units/hours';
import type { Category } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Text } from '../ui/text';
import { lengthText } from './period-text';

interface HalfProps {
  label: string;
  value: string;
  note: string;
}

function Half({ label, value, note }: HalfProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-1 px-3 py-2">
      <Text variant="caption">{label}</Text>
      <Text className="font-bold">{value}</Text>
      <Text variant="caption">{note}</Text>
    </View>
  );
}

interface BookingPeriodProps {
  booking: { start: Instant; end: Instant; unit: { category: Category } };
}

/** Check-in beside check-out, or a pitch's date beside its hours. */
export function BookingPeriod({ booking }: BookingPeriodProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, end } = booking;

  const dated = (label: string, moment: Instant): HalfProps => ({
    label,
    value: format.date(moment),
    note: format.hijri(riyadhDay(moment)),
  });
  const [first, second] =
    priceUnitOf(booking.unit.category) === 'day'
      ? [
          dated(t('bookings.checkIn', { time: format.time(start) }), start),
          dated(t('bookings.checkOut', { time: format.time(end) }), end),
        ]
      : [
          dated(t('bookings.date'), start),
          {
            label: t('bookings.riyadhTime'),
            value: format.timeRange(start, end),
            note: lengthText(t, 'hour', periodOf(booking)),
          },
        ];

  return (
    <View className="flex-row rounded-lg border border-border">
      <Half {...first} />
      <View className="w-px bg-border" />
      <Half {...second} />
    </View>
  );
}
