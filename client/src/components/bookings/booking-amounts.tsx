import { periodOf } from '@chalet/core/booking/selection';
import { toHalalas } from '@chalet/core/money';
import { priceUnitOf } from '@chalet/core/units/hours';
import type { Booking } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { ValueRow } from '../ui/rows';
import { PriceRows } from './price-rows';

export function BookingAmounts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const quote = {
    price: toHalalas(booking.price),
    discount: toHalalas(booking.discount),
    walletUsed: toHalalas(booking.walletUsed),
    total: toHalalas(booking.total),
  };
  const method =
    quote.total > 0 ? t(`common.methods.${booking.method}`) : t('common.places.Wallet');
  return (
    <View className="gap-2">
      <PriceRows
        priceUnit={priceUnitOf(booking.unit.category)}
        period={periodOf(booking)}
        quote={quote}
      />
      <ValueRow label={t('bookings.amounts.method')} value={method} />
      <ValueRow label={t('bookings.amounts.paid')} value={format.money(booking.paid)} />
      {toHalalas(booking.returned) > 0 && (
        <ValueRow label={t('bookings.amounts.returned')} value={format.money(booking.returned)} />
      )}
    </View>
  );
}
