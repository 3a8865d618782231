import type { Booking } from '@chalet/core/wire/bookings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import {
  useConfirmBookingMutation,
  useRejectBookingMutation,
} from '../../store/bookings/endpoints';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { ReasonDialog } from '../ui/reason-dialog';
import { toast } from '../ui/toast';

/** Confirm and Reject, for an owner or an agent. Vouching for a transfer asks twice. */
export function DecisionButtons({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const total = useFormat().money(booking.total);
  const [confirm, confirming] = useConfirmBookingMutation();
  const [reject] = useRejectBookingMutation();
  const [asking, setAsking] = useState<'confirm' | 'reject'>();
  const subject = booking.method === 'cash' ? 'cash' : 'transfer';

  function startConfirming(): void {
    if (subject === 'transfer') setAsking('confirm');
    else confirm(booking.id).unwrap().catch(toast.failure);
  }

  function close(): void {
    setAsking(undefined);
    confirming.reset();
  }

  return (
    <View className="flex-row gap-2">
      <Button
        needsConnection
        variant="danger"
        label={t('ownerBookings.reject.action')}
        disabled={confirming.isLoading}
        onPress={() => setAsking('reject')}
        className="flex-1"
      />
      <Button
        needsConnection
        label={t('common.confirm')}
        loading={confirming.isLoading}
        onPress={startConfirming}
        className="flex-[2]"
      />
      {asking === 'confirm' && (
        <ConfirmDialog
          title={t('ownerBookings.confirm.title', { total })}
          text={t(
            `ownerBookings.confirm.${booking.state === 'cancelled' ? 'lateEffect' : 'effect'}`,
          )}
          confirmLabel={t('ownerBookings.confirm.yes')}
          loading={confirming.isLoading}
          error={confirming.error}
          onConfirm={() => confirm(booking.id)}
          onClose={close}
        />
      )}
      <ReasonDialog
        open={asking === 'reject'}
        title={t(`ownerBookings.reject.${subject}.title`)}
        text={t('ownerBookings.reject.text')}
        placeholder={t(`ownerBookings.reject.${subject}.example`)}
        confirmLabel={t(`ownerBookings.reject.${subject}.yes`)}
        onConfirm={(reason) => reject({ id: booking.id, reason }).unwrap()}
        onClose={close}
      />
    </View>
  );
}
