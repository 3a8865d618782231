import type { Booking, PaymentMethod } from '@chalet/core/wire/bookings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMethodMutation } from '../../store/bookings/endpoints';
import { useOwnerProfileQuery } from '../../store/units/endpoints';
import { MethodChoice, useOfferedMethods } from '../checkout/method-choice';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { QueryState, Skeleton } from '../ui/states';
import { useCardPayment } from './use-card-payment';

export function MethodDialog({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [method, setMethod] = useState<PaymentMethod>();
  const [changeMethod, { isLoading, error }] = useChangeMethodMutation();
  const card = useCardPayment(booking.id);
  const owner = useOwnerProfileQuery(booking.ownerGroupId);
  const offered = useOfferedMethods(owner.data).currentData ?? [];

  async function change(to: PaymentMethod): Promise<void> {
    const { data } = await changeMethod({ id: booking.id, method: to });
    if (!data) return;
    if (to === 'card') card.pay();
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('bookings.actions.otherMethod')}
      confirmLabel={t(method === 'card' ? 'checkout.confirmAndPay' : 'common.confirm')}
      cancelLabel={t('common.back')}
      disabled={!method}
      loading={isLoading}
      error={error}
      onConfirm={() => method && change(method)}
      onClose={onClose}
    >
      <QueryState query={owner} skeleton={<Skeleton className="h-32" />}>
        {() => (
          <MethodChoice
            methods={offered.filter((other) => other !== booking.method)}
            value={method}
            onChange={setMethod}
          />
        )}
      </QueryState>
    </ConfirmDialog>
  );
}
