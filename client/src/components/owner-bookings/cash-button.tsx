import type { Booking } from '@chalet/core/wire/bookings';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useCashReceivedMutation } from '../../store/bookings/endpoints';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/confirm-dialog';

export function CashButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const total = useFormat().money(booking.total);
  const [markReceived, { isLoading, error }] = useCashReceivedMutation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        needsConnection
        icon={Banknote}
        label={t('ownerBookings.cash.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        title={t('ownerBookings.cash.title', { total })}
        text={t('ownerBookings.cash.effect')}
        confirmLabel={t('ownerBookings.cash.yes')}
        loading={isLoading}
        error={error}
        onConfirm={() => markReceived(booking.id)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
