import { leftToRight } from '@chalet/core/language';
import type { Booking } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { maskIban } from '../../../lib/mask-iban';
import { DecisionButtons } from '../../owner-bookings/decision-buttons';
import { ViewablePhoto } from '../../photos/viewable-photo';
import { ValueRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { dotted } from '../../support/ticket-words';
import { FactGroup } from './fact-group';

export function ReceiptFacts({
  booking,
  receiptUrl,
}: {
  booking: Booking;
  receiptUrl: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { bank, paymentRef, verifyBy } = booking;
  return (
    <FactGroup title={t('desk.receipt.title')}>
      <ViewablePhoto
        url={receiptUrl}
        label={t('desk.receipt.title')}
        fit="contain"
        className="h-48 w-full rounded-lg"
      />
      <ValueRow label={t('desk.receipt.expected')} value={format.money(booking.total)} />
      {paymentRef !== null && (
        <ValueRow label={t('desk.receipt.reference')} value={leftToRight(paymentRef)} />
      )}
      {bank && (
        <Text selectable variant="caption">
          {dotted(bank.bankName, maskIban(bank.iban))}
        </Text>
      )}
      {booking.actions.includes('confirm') ? (
        <DecisionButtons booking={booking} />
      ) : (
        verifyBy !== null && (
          <Text variant="caption">
            {t('desk.receipt.ownerUntil', { time: format.dateTime(verifyBy) })}
          </Text>
        )
      )}
    </FactGroup>
  );
}
