import { periodOf } from '@chalet/core/booking/selection';
import { isCashDue } from '@chalet/core/booking/stage';
import { isolate } from '@chalet/core/language';
import { priceUnitOf } from '@chalet/core/units/hours';
import type { Instant } from '@chalet/core/riyadh-time';
import type { BookingSummary } from '@chalet/core/wire/bookings';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Landmark from 'lucide-react-native/icons/landmark';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/use-go';
import { BookingCard } from '../bookings/booking-card';
import { BookingStatePill } from '../bookings/booking-state-pill';
import { periodText } from '../bookings/period-text';
import { Card } from '../ui/card';
import { Icon, IconTile } from '../ui/icon';
import { Money } from '../ui/money';
import { Pill } from '../ui/pill';
import { Fact } from '../ui/rows';
import { Text } from '../ui/text';
import { NextToday } from './next-today';
import { decisionDue } from './standing';
import { TimeLeft } from './time-left';

interface TaskCardProps {
  booking: BookingSummary;
  customer: string;
  due: Instant;
  onPress: () => void;
}

function TaskCard({ booking, customer, due, onPress }: TaskCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const task = booking.method === 'cash' ? 'cash' : 'transfer';
  return (
    <Card onPress={onPress} className="flex-row border-secondary/60 p-3">
      <IconTile icon={task === 'cash' ? Banknote : Landmark} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="font-bold">{t(`ownerBookings.tasks.${task}`)}</Text>
          <Money amount={booking.total} className="font-bold text-link" />
        </View>
        <Text variant="small" numberOfLines={2}>
          {customer} · {isolate(booking.unit.name)}
        </Text>
        <Text variant="caption">
          {periodText(format, priceUnitOf(booking.unit.category), periodOf(booking))}
        </Text>
        <View className="mt-1.5 flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap gap-2">
            <TimeLeft until={due} />
            {booking.state === 'cancelled' && <BookingStatePill booking={booking} />}
          </View>
          <Icon as={ChevronRight} size={18} color="quiet" mirrored />
        </View>
      </View>
    </Card>
  );
}

/** A booking in an owner's list. One that waits for them is drawn as a task, with the time left. */
export function OwnerBookingCard({ booking }: { booking: BookingSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const open = (): void => go('VerifyPayment', { bookingId: booking.id });
  const customer = isolate(booking.customerName ?? t('common.deletedAccount'));
  const due = decisionDue(booking);
  if (due) return <TaskCard booking={booking} customer={customer} due={due} onPress={open} />;

  const toCollect = t('ownerBookings.cashDue', { total: format.money(booking.total) });
  return (
    <BookingCard booking={booking} onPress={open}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Fact icon={UserRound} label={customer} />
        {booking.state === 'confirmed' && <NextToday booking={booking} />}
        {isCashDue(booking) && <Pill icon={Banknote} tone="primary" label={toCollect} />}
      </View>
    </BookingCard>
  );
}
