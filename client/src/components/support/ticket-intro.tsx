import { leftToRight } from '@chalet/core/language';
import type { Thread } from '@chalet/core/wire/threads';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go';
import { useRole } from '../../store/hooks';
import { Card } from '../ui/card';
import { Fact, LinkRow } from '../ui/rows';
import { useSide } from './use-side';

/** What the ticket is about, above its first message. */
export function TicketIntro({ ticket }: { ticket: Thread }): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const bookingScreen = useRole() === 'owner' ? 'VerifyPayment' : 'BookingDetail';
  const side = useSide(ticket);
  const { bookingId, bookingReference, unitName, wanted } = ticket;
  if (!bookingId && !wanted) return null;

  return (
    <Card className="gap-2 p-3">
      {!!bookingId && (
        <LinkRow
          icon={CalendarCheck}
          label={unitName ?? ''}
          hint={t('support.ticket.booking', { reference: leftToRight(bookingReference ?? '') })}
          onPress={() => go(bookingScreen, { bookingId })}
        />
      )}
      {wanted && (
        <Fact
          icon={HandHelping}
          label={t('support.ticket.wants', { wanted: t(`support.wanted.${wanted}`) })}
        />
      )}
      {side === 'owner' && <Fact icon={Lock} label={t('support.ticket.ownerPrivacy')} />}
    </Card>
  );
}
