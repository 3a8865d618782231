import { isolate, leftToRight } from '@chalet/core/language';
import type { Booking } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useGo } from '../../navigation/use-go';
import { BookingPeriod } from '../bookings/booking-period';
import { UnitLine } from '../bookings/unit-line';
import { Avatar } from '../ui/avatar';
import { Card, Divider } from '../ui/card';
import { PhoneLink } from '../ui/phone-link';
import { LinkRow } from '../ui/rows';
import { Text } from '../ui/text';

/** Who is coming, where and when. */
export function GuestCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { customer, complaint } = booking;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-3">
          <Avatar name={customer.name} />
          <View className="shrink">
            <Text variant="caption">{t('ownerBookings.customer')}</Text>
            <Text variant="strong">{isolate(customer.name ?? t('common.deletedAccount'))}</Text>
          </View>
        </View>
        {customer.phone && <PhoneLink phone={customer.phone} />}
      </View>
      <Divider />
      <UnitLine unit={booking.unit} />
      <BookingPeriod booking={booking} />
      {complaint && (
        <LinkRow
          icon={PLACE_ICONS.Support}
          tone="warning"
          label={t('ownerBookings.complaint')}
          hint={leftToRight(complaint.reference)}
          onPress={() => go('Ticket', { threadId: complaint.id })}
        />
      )}
    </Card>
  );
}
