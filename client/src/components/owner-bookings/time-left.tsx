import type { Instant } from '@chalet/core/riyadh-time';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../lib/use-now';
import { Pill } from '../ui/pill';

const PRESSING_MINUTES = 3 * 60;

export function TimeLeft({ until }: { until: Instant }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = differenceInMinutes(until, useNow(), { roundingMethod: 'ceil' });
  const label =
    minutes > 0
      ? t('ownerBookings.timeLeft', { left: format.duration(minutes) })
      : t('ownerBookings.overdue');
  return (
    <Pill icon={Clock} tone={minutes > PRESSING_MINUTES ? 'warning' : 'danger'} label={label} />
  );
}
