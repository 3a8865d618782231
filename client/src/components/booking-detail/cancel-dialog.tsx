import { toHalalas, type Halalas } from '@chalet/core/money';
import type { Booking, RefundQuote } from '@chalet/core/wire/bookings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { failureOf } from '../../lib/failure';
import { useCancelBookingMutation, useRefundQuoteQuery } from '../../store/bookings/endpoints';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { Notice } from '../ui/notice';
import { ValueRow } from '../ui/rows';
import { QueryState, Skeleton } from '../ui/states';
import { Text } from '../ui/text';

function Refund({ booking, quote }: { booking: Booking; quote: RefundQuote }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (toHalalas(booking.paid) === 0)
    return booking.verifyBy ? null : <Text>{t('bookings.cancel.nothingPaid')}</Text>;
  return (
    <View className="gap-2">
      <ValueRow label={t('bookings.amounts.paid')} value={format.money(booking.paid)} />
      {toHalalas(booking.returned) > 0 && (
        <ValueRow label={t('bookings.amounts.returned')} value={format.money(booking.returned)} />
      )}
      <ValueRow label={t('bookings.cancel.share')} value={`${quote.percent}%`} />
      <ValueRow total label={t('bookings.cancel.refund')} value={format.money(quote.amount)} />
      {toHalalas(quote.amount) === 0 ? (
        <Notice tone="warning" text={t('bookings.cancel.noRefund')} />
      ) : (
        <Text variant="caption">{t('bookings.terms.walletNote')}</Text>
      )}
    </View>
  );
}

/** Shows the exact refund, and cancels only for that sum. Mount it only while it shows. */
export function CancelDialog({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const quote = useRefundQuoteQuery(booking.id);
  const [cancel, { isLoading, error }] = useCancelBookingMutation();

  const [highestShown, setHighestShown] = useState<Halalas>(0);
  const refund = quote.data ? toHalalas(quote.data.amount) : highestShown;
  if (refund > highestShown) setHighestShown(refund);
  const fell = refund < highestShown;

  async function confirm(): Promise<void> {
    const { data } = await cancel({ id: booking.id, expectedRefund: quote.data?.amount });
    if (data) onClose();
    else void quote.refetch();
  }

  return (
    <ConfirmDialog
      destructive
      title={t('bookings.cancel.title')}
      confirmLabel={t('bookings.cancel.confirm')}
      cancelLabel={t('bookings.cancel.keep')}
      disabled={!quote.data}
      loading={isLoading}
      error={fell && failureOf(error).code === 'refund_changed' ? null : error}
      onConfirm={confirm}
      onClose={onClose}
    >
      {fell && (
        <Notice
          tone="danger"
          text={t('bookings.cancel.fell', {
            before: format.money(highestShown),
            after: format.money(refund),
          })}
        />
      )}
      <QueryState query={quote} skeleton={<Skeleton className="h-28" />}>
        {(current) => <Refund booking={booking} quote={current} />}
      </QueryState>
      {booking.verifyBy && (
        <Notice
          text={t('bookings.cancel.receiptPending', { total: format.money(booking.total) })}
        />
      )}
      {booking.bank && booking.actions.includes('send_receipt') && (
        <Notice tone="warning" text={t('bookings.cancel.receiptMissing')} />
      )}
      <Text variant="label">{t('bookings.cancel.final')}</Text>
    </ConfirmDialog>
  );
}
