import type { Booking } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../lib/use-now';
import { BookingStatePill } from '../bookings/booking-state-pill';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { ValueRow } from '../ui/rows';
import { Text, UserText } from '../ui/text';
import { ReceiptCheck } from './receipt-check';
import { decisionDue, ownerStageOf } from './standing';
import { TimeLeft } from './time-left';

/** Where a booking stands for its owner, and anything that they must decide. */
export function StandingCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stage = ownerStageOf(booking, useNow());
  const due = decisionDue(booking);
  const facts = {
    holdUntil: booking.holdUntil && format.dateTime(booking.holdUntil),
    start: format.dateTime(booking.start),
    end: format.dateTime(booking.end),
    total: format.money(booking.total),
  };
  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-2">
        <BookingStatePill booking={booking} />
        {due && <TimeLeft until={due} />}
      </View>
      <View aria-live="polite">
        <Text role="heading" aria-level={2} variant="heading">
          {t(`ownerBookings.stages.${stage}.title`, facts)}
        </Text>
        <Text variant="label">{t(`ownerBookings.stages.${stage}.body`, facts)}</Text>
      </View>
      {booking.endNote && (
        <Notice tone="neutral" title={t('common.reason')}>
          <UserText variant="small">{booking.endNote}</UserText>
        </Notice>
      )}
      {due && (
        <>
          <ReceiptCheck booking={booking} />
          <ValueRow label={t('ownerBookings.decideBy')} value={format.dateTime(due)} />
        </>
      )}
    </Card>
  );
}
