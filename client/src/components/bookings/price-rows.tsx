import type { Quote } from '@chalet/core/booking/price';
import { countSlots, type Period } from '@chalet/core/booking/slots';
import type { PriceUnit } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Money } from '../ui/money';
import { ValueRow } from '../ui/rows';
import { lengthText } from './period-text';

interface PriceRowsProps {
  priceUnit: PriceUnit;
  period: Period;
  /** A booking keeps its discount but not the offer's percent. */
  quote: Omit<Quote, 'cost' | 'percentOff'> & { percentOff?: number };
}

export function PriceRows({ priceUnit, period, quote }: PriceRowsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rate = format.money(quote.price / countSlots(priceUnit, period));
  const offer = quote.percentOff
    ? t('bookings.amounts.percentOff', { percent: quote.percentOff })
    : t('bookings.amounts.discount');
  const deductions = [
    { label: offer, amount: quote.discount },
    { label: t('bookings.amounts.wallet'), amount: quote.walletUsed },
  ].filter(({ amount }) => amount > 0);

  return (
    <View role="group" aria-label={t('bookings.amounts.title')} className="gap-2">
      <ValueRow
        label={`${lengthText(t, priceUnit, period)} × ${rate}`}
        value={format.money(quote.price)}
      />
      {deductions.map(({ label, amount }) => (
        <ValueRow
          key={label}
          label={label}
          value={<Money amount={-amount} variant="small" className="font-semibold text-success" />}
        />
      ))}
      <ValueRow total label={t('bookings.amounts.total')} value={format.money(quote.total)} />
    </View>
  );
}
