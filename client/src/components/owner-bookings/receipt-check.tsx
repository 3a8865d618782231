import { isolate, leftToRight } from '@chalet/core/language';
import type { Booking } from '@chalet/core/wire/bookings';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { useWide } from '../../lib/use-wide';
import { ViewablePhoto } from '../photos/viewable-photo';
import { Money } from '../ui/money';
import { Text } from '../ui/text';

function Detail({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <Text variant="caption">{label}</Text>
      {children}
    </View>
  );
}

/** The receipt beside what it should say. Draws nothing until one has been sent. */
export function ReceiptCheck({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const wide = useWide();
  const { receiptUrl, total, paymentRef, bank } = booking;
  if (!receiptUrl) return null;
  return (
    <View className="flex-row gap-4">
      <View className="flex-1 gap-1">
        <ViewablePhoto
          url={receiptUrl}
          fit="contain"
          label={t('ownerBookings.receipt.open')}
          className={cn('rounded-lg border border-border bg-muted', wide ? 'h-80' : 'h-52')}
        />
        <Text variant="caption" align="center">
          {t('ownerBookings.receipt.zoom')}
        </Text>
      </View>
      <View className="flex-1 gap-3">
        <Detail label={t('ownerBookings.receipt.expected')}>
          <Money amount={total} className="text-xl font-bold text-link" />
        </Detail>
        <Detail label={t('bookings.transfer.paymentRef')}>
          <Text selectable variant="strong">
            {isolate(paymentRef ?? '')}
          </Text>
        </Detail>
        {bank && (
          <Detail label={t('ownerBookings.receipt.account')}>
            {!!bank.bankName && (
              <Text variant="small" className="font-semibold">
                {isolate(bank.bankName)}
              </Text>
            )}
            <Text variant="small">{leftToRight(`SA •••• ${bank.iban.slice(-4)}`)}</Text>
          </Detail>
        )}
      </View>
    </View>
  );
}
