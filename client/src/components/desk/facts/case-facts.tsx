import type { CaseFile } from '@chalet/core/wire/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AgreedTerms } from '../../bookings/agreed-terms';
import { BookingTimeline } from '../../bookings/booking-timeline';
import { Text } from '../../ui/text';
import { BookingFacts } from './booking-facts';
import { FactGroup } from './fact-group';
import { OtherComplaints } from './other-complaints';
import { PeopleFacts } from './people-facts';
import { ReceiptFacts } from './receipt-facts';

export function CaseFacts({ file }: { file: CaseFile }): ReactElement {
  const { t } = useTranslation();
  const { booking, thread } = file;
  const receipt = booking?.receiptUrl ? (
    <ReceiptFacts booking={booking} receiptUrl={booking.receiptUrl} />
  ) : null;
  const promised = booking && (
    <FactGroup title={t('desk.facts.promised')}>
      <AgreedTerms booking={booking} />
    </FactGroup>
  );
  // The evidence that the complaint turns on moves up.
  const aboutPayment = thread.topic === 'payment' || Boolean(booking?.verifyBy);
  const aboutPromise = thread.topic === 'not_as_described';

  return (
    <ScrollView
      role="complementary"
      aria-label={t('desk.case.details')}
      keyboardShouldPersistTaps="handled"
    >
      {aboutPayment && receipt}
      {booking ? (
        <BookingFacts file={file} booking={booking} />
      ) : (
        <Text variant="label" className="border-b border-border p-4">
          {t('desk.facts.noBooking')}
        </Text>
      )}
      <PeopleFacts file={file} />
      {aboutPromise && promised}
      <OtherComplaints title={t('desk.facts.byCustomer')} complaints={file.byCustomer} />
      {booking && <OtherComplaints title={t('desk.facts.aboutUnit')} complaints={file.aboutUnit} />}
      {booking && (
        <FactGroup title={t('desk.facts.log')}>
          <BookingTimeline events={file.log} />
        </FactGroup>
      )}
      {!aboutPromise && promised}
      {!aboutPayment && receipt}
    </ScrollView>
  );
}
