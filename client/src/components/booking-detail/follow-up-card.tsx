import { isCalledOff } from '@chalet/core/booking/moves';
import { toHalalas } from '@chalet/core/money';
import type { Booking } from '@chalet/core/wire/bookings';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/use-go';
import { Card } from '../ui/card';
import { LinkRow, ValueRow } from '../ui/rows';
import { Stars } from '../units/stars';

/** What comes after the booking itself: refunds, the rating given, a complaint, another booking. */
export function FollowUpCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { id: bookingId, unitId, state, returned, reviewStars } = booking;
  return (
    <Card className="gap-2 py-3">
      {toHalalas(returned) > 0 && (
        <LinkRow
          icon={Wallet}
          tone="success"
          label={format.money(returned)}
          hint={t('bookings.detail.returned')}
          onPress={() => go('Wallet')}
        />
      )}
      <LinkRow
        icon={MessageSquareWarning}
        label={t('bookings.actions.report')}
        onPress={() => go('NewTicket', { bookingId })}
      />
      {(state === 'completed' || isCalledOff(state)) && (
        <LinkRow
          icon={CalendarPlus}
          label={t('bookings.actions.bookAgain')}
          onPress={() => go('Schedule', { unitId })}
        />
      )}
      {reviewStars !== null && (
        <ValueRow label={t('bookings.detail.yourRating')} value={<Stars value={reviewStars} />} />
      )}
    </Card>
  );
}
