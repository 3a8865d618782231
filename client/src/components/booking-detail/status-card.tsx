import { stageOf, type Stage } from '@chalet/core/booking/stage';
import { leftToRight } from '@chalet/core/language';
import type { Booking } from '@chalet/core/wire/bookings';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { cn } from '../../lib/cn';
import { useNow } from '../../lib/use-now';
import { BookingStatePill, STATE_TONES } from '../bookings/booking-state-pill';
import { HoldClock } from '../bookings/hold-clock';
import { Card } from '../ui/card';
import { CopyButton } from '../ui/copy-button';
import { Icon } from '../ui/icon';
import { Spinner } from '../ui/spinner';
import { Text, UserText } from '../ui/text';
import { TONES } from '../ui/tones';
import { useCardPayment } from './use-card-payment';

const ICONS = {
  pending_payment: Clock,
  awaiting_verification: Hourglass,
  confirmed: Check,
  completed: Flag,
  cancelled: X,
  rejected: X,
};

function Emblem({ state, stage }: { state: Booking['state']; stage: Stage }): ReactElement {
  const { fill, ink } = TONES[stage === 'refused' ? 'danger' : STATE_TONES[state]];
  const icon = stage === 'refused' || stage === 'no_answer' ? TriangleAlert : ICONS[state];
  return (
    <View className={cn('h-16 w-16 items-center justify-center self-center rounded-full', fill)}>
      {stage === 'paying' ? <Spinner color={ink} /> : <Icon as={icon} size={30} color={ink} />}
    </View>
  );
}

/** The booking's state in plain words, with what happens next and by when. */
export function StatusCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stage = stageOf(booking, useCardPayment(booking.id).attempt, useNow());
  const facts = {
    total: format.money(booking.total),
    start: format.dateTime(booking.start),
    end: format.dateTime(booking.end),
    verifyBy: booking.verifyBy ? format.dateTime(booking.verifyBy) : '',
  };

  return (
    <Card className="pb-2 pt-5">
      <Emblem state={booking.state} stage={stage} />
      <View aria-live="polite">
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {t(`bookings.stages.${stage}.title`)}
        </Text>
        <Text variant="label" align="center">
          {t(`bookings.stages.${stage}.body`, facts)}
        </Text>
      </View>
      {booking.holdUntil && <HoldClock until={booking.holdUntil} />}
      {!!booking.endNote && (
        <View className="rounded-lg bg-muted px-3 py-2">
          <Text variant="caption">{t('common.reason')}</Text>
          <UserText variant="small">{booking.endNote}</UserText>
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between border-t border-border pt-2">
        <View className="flex-row items-center">
          <View>
            <Text variant="caption">{t('bookings.reference')}</Text>
            <Text selectable className="font-bold">
              {leftToRight(booking.reference)}
            </Text>
          </View>
          <CopyButton value={booking.reference} what={t('bookings.reference')} />
        </View>
        <BookingStatePill booking={booking} />
      </View>
    </Card>
  );
}
