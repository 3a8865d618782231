import { cappedRefund } from '@chalet/core/booking/ledger';
import { toHalalas } from '@chalet/core/money';
import type { Booking } from '@chalet/core/wire/bookings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { useCancelForOwnerFaultMutation } from '../../../store/desk/endpoints';
import { Button } from '../../ui/button';
import { ReasonDialog } from '../../ui/reason-dialog';
import { toast } from '../../ui/toast';

export function CancelBookingButton({
  threadId,
  booking,
}: {
  threadId: string;
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const [cancelBooking] = useCancelForOwnerFaultMutation();
  const refund = cappedRefund(
    { paid: toHalalas(booking.paid), returned: toHalalas(booking.returned) },
    100,
  );
  const money =
    refund > 0
      ? t('desk.cancel.refund', { amount: format.money(refund) })
      : t('desk.cancel.noRefund');

  async function cancel(reason: string): Promise<void> {
    await cancelBooking({ threadId, reason }).unwrap();
    toast.success(t('desk.cancel.done'));
  }

  return (
    <>
      <Button
        small
        needsConnection
        variant="danger"
        label={t('desk.cancel.action')}
        onPress={() => setOpen(true)}
      />
      <ReasonDialog
        open={open}
        title={t('desk.cancel.title')}
        text={`${money} ${t('desk.cancel.effect')}`}
        confirmLabel={t('desk.cancel.confirm')}
        cancelLabel={t('desk.cancel.keep')}
        onConfirm={cancel}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
