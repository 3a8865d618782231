import { toHalalas } from '@chalet/core/money';
import type { Booking } from '@chalet/core/wire/bookings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundLadder } from '../bookings/refund-ladder';
import { Button } from '../ui/button';
import { Section } from '../ui/card';
import { Text } from '../ui/text';
import { CancelDialog } from './cancel-dialog';

function Prospect({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const paid = toHalalas(booking.paid);
  if (booking.state !== 'confirmed')
    return <Text variant="label">{t('bookings.cancel.free')}</Text>;
  if (paid === 0) return <Text variant="label">{t('bookings.cancel.nothingPaid')}</Text>;
  return (
    <RefundLadder
      tiers={booking.cancelTiersSnapshot}
      start={new Date(booking.start)}
      paid={paid}
      returned={toHalalas(booking.returned)}
    />
  );
}

export function CancelSection({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Section card title={t('bookings.terms.cancellation')}>
      <Prospect booking={booking} />
      <Button
        needsConnection
        variant="danger"
        label={t('bookings.actions.cancel')}
        onPress={() => setAsking(true)}
      />
      {asking && <CancelDialog booking={booking} onClose={() => setAsking(false)} />}
    </Section>
  );
}
