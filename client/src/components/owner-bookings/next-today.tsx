import { riyadhDay } from '@chalet/core/riyadh-time';
import type { BookingSummary } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../lib/use-now';
import { Pill } from '../ui/pill';

/** The customer's arrival or, once they are in, their leaving, if it falls today. */
export function NextToday({ booking }: { booking: BookingSummary }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const hasArrived = new Date(booking.start) <= now;
  const next = hasArrived ? booking.end : booking.start;
  if (riyadhDay(next) !== riyadhDay(now)) return null;
  const event = hasArrived ? 'leavesToday' : 'arrivesToday';
  return <Pill tone="info" label={t(`ownerBookings.${event}`, { time: format.time(next) })} />;
}
