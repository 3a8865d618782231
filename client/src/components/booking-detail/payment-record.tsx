import { isolate } from '@chalet/core/language';
import type { Booking } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookingAmounts } from '../bookings/booking-amounts';
import { ViewablePhoto } from '../photos/viewable-photo';
import { Section } from '../ui/card';
import { Captioned } from '../ui/rows';

export function PaymentRecord({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { receiptUrl, paymentRef } = booking;
  return (
    <Section card title={t('bookings.amounts.title')}>
      <BookingAmounts booking={booking} />
      {receiptUrl && (
        <View className="flex-row items-center gap-3 border-t border-border pt-3">
          <ViewablePhoto
            thumbnail
            url={receiptUrl}
            label={t('bookings.transfer.receipt')}
            className="h-14 w-14 rounded-lg"
          />
          <Captioned label={t('bookings.transfer.paymentRef')} hint={isolate(paymentRef ?? '')} />
        </View>
      )}
    </Section>
  );
}
