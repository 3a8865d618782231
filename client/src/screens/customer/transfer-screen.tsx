import { parsePaymentRef } from '@chalet/core/input/payment-ref';
import type { BankDetails, Booking } from '@chalet/core/wire/bookings';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BankAccount } from '../../components/booking-detail/bank-account';
import { HoldClock } from '../../components/bookings/hold-clock';
import { PhotoField } from '../../components/photos/photo-field';
import { Button } from '../../components/ui/button';
import { Section } from '../../components/ui/card';
import { FormError, FormField, submitter } from '../../components/ui/form';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { Text } from '../../components/ui/text';
import type { ScreenProps } from '../../navigation/routes';
import { useBookingQuery, useSendReceiptMutation } from '../../store/bookings/endpoints';
import { useDraftForm } from '../../store/drafts/use-draft-form';

const NO_RECEIPT = { receiptUrl: '', paymentRef: '' };

interface TransferStepsProps {
  booking: Booking;
  bank: BankDetails;
  onSent: () => void;
}

function TransferSteps({ booking, bank, onSent }: TransferStepsProps): ReactElement {
  const { t } = useTranslation();
  const [sendReceipt] = useSendReceiptMutation();
  const [uploading, setUploading] = useState(false);
  // The phone may close this app while the bank's is in front, so each change is stored.
  const { form, drop } = useDraftForm(`receipt:${booking.id}`, NO_RECEIPT);
  const photo = useController({
    control: form.control,
    name: 'receiptUrl',
    rules: { required: t('bookings.transfer.receiptMissing') },
  });

  const submit = submitter(form, async (receipt) => {
    await sendReceipt({ id: booking.id, ...receipt }).unwrap();
    drop();
    onSent();
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        needsConnection
        label={t('bookings.transfer.submit')}
        disabled={uploading}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen
      title={t('bookings.transfer.title')}
      subtitle={booking.unit.name}
      footer={footer}
      contentClassName="gap-3"
    >
      {booking.holdUntil && <HoldClock until={booking.holdUntil} />}
      <Section card title={t('bookings.transfer.send')} className="gap-2 pb-2">
        <Text variant="label">{t('bookings.transfer.sendHint')}</Text>
        <BankAccount bank={bank} amount={booking.total} />
      </Section>
      <Section card title={t('bookings.transfer.prove')}>
        <PhotoField
          label={t('bookings.transfer.receipt')}
          max={1}
          value={photo.field.value ? [photo.field.value] : []}
          error={photo.fieldState.error?.message}
          onChange={([url = '']) => photo.field.onChange(url)}
          onBusyChange={setUploading}
        />
        <FormField
          leftToRight
          control={form.control}
          name="paymentRef"
          label={t('bookings.transfer.paymentRef')}
          hint={t('bookings.transfer.paymentRefHint')}
          parse={parsePaymentRef}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Section>
    </Screen>
  );
}

export function TransferScreen({
  route: { params },
  navigation,
}: ScreenProps<'Transfer'>): ReactElement {
  const { t } = useTranslation();
  const title = t('bookings.transfer.title');
  const openBooking = (): void => navigation.popTo('BookingDetail', params);
  return (
    <LoadedScreen title={title} query={useBookingQuery(params.bookingId)}>
      {(booking) =>
        booking.bank && booking.actions.includes('send_receipt') ? (
          <TransferSteps booking={booking} bank={booking.bank} onSent={openBooking} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon={Landmark}
              title={t(booking.receiptUrl ? 'bookings.transfer.sent' : 'bookings.transfer.closed')}
              text={t('bookings.transfer.closedHint')}
            >
              <Button label={t('bookings.transfer.openBooking')} onPress={openBooking} />
            </EmptyState>
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
