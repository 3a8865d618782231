import { periodOf } from '@chalet/core/booking/selection';
import { leftToRight } from '@chalet/core/language';
import { toHalalas } from '@chalet/core/money';
import { priceUnitOf } from '@chalet/core/units/hours';
import type { BookingSummary } from '@chalet/core/wire/bookings';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Card } from '../ui/card';
import { Money } from '../ui/money';
import { Text } from '../ui/text';
import { BookingStatePill } from './booking-state-pill';
import { lengthText, periodText } from './period-text';
import { UnitLine } from './unit-line';

interface BookingCardProps extends PropsWithChildren {
  booking: BookingSummary;
  onPress?: () => void;
}

/** A booking in a list. Children are added at the bottom. */
export function BookingCard({ booking, onPress, children }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const priceUnit = priceUnitOf(booking.unit.category);
  const period = periodOf(booking);
  return (
    <Card onPress={onPress} className="gap-2.5 p-3">
      <UnitLine unit={booking.unit}>
        <Text variant="small">{periodText(format, priceUnit, period)}</Text>
        <Text variant="caption">
          {lengthText(t, priceUnit, period)} · {leftToRight(booking.reference)}
        </Text>
      </UnitLine>
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-border pt-2.5">
        <BookingStatePill booking={booking} />
        <Money
          amount={toHalalas(booking.price) - toHalalas(booking.discount)}
          className="font-bold"
        />
      </View>
      {children}
    </Card>
  );
}
