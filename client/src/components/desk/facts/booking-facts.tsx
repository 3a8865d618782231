import type { Booking } from '@chalet/core/wire/bookings';
import type { CaseFile } from '@chalet/core/wire/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { BookingStatePill } from '../../bookings/booking-state-pill';
import { Money } from '../../ui/money';
import { ValueRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { CancelBookingButton } from '../settle/cancel-booking-button';
import { dotted } from '../../support/ticket-words';
import { FactGroup } from './fact-group';

const SUMS = ['cost', 'paid', 'returned'] as const;

export function BookingFacts({
  file,
  booking,
}: {
  file: CaseFile;
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FactGroup title={t('desk.facts.booking')} badge={<BookingStatePill booking={booking} />}>
      <View>
        <Text variant="strong">{booking.unit.name}</Text>
        <Text selectable variant="caption">
          {dotted(
            booking.reference,
            format.city(booking.unit.city),
            t(`common.methods.${booking.method}`),
          )}
        </Text>
      </View>
      <View className="gap-0.5">
        <ValueRow label={t('desk.facts.start')} value={format.dateTime(booking.start)} />
        <ValueRow label={t('desk.facts.end')} value={format.dateTime(booking.end)} />
      </View>
      <View className="gap-0.5 rounded-lg bg-card px-3 py-2">
        {SUMS.map((sum) => (
          <ValueRow key={sum} label={t(`desk.facts.${sum}`)} value={format.money(booking[sum])} />
        ))}
        <View className="mt-1 border-t border-border pt-1.5">
          {file.creditable ? (
            <ValueRow
              label={t('desk.facts.creditable')}
              value={
                <Money
                  amount={file.creditable.total}
                  variant="small"
                  className="font-bold text-success"
                />
              }
            />
          ) : (
            <Text variant="caption">{t('desk.facts.notCreditable')}</Text>
          )}
        </View>
      </View>
      {file.canCancelBooking && <CancelBookingButton threadId={file.thread.id} booking={booking} />}
    </FactGroup>
  );
}
