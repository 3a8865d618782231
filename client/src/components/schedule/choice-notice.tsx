import { periodProblem } from '@chalet/core/booking/period-problems';
import { nearestFree } from '@chalet/core/booking/selection';
import { daysOf, listedDay, type Period } from '@chalet/core/booking/slots';
import type { Unit } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/use-language';
import { periodText } from '../bookings/period-text';
import { Chip } from '../ui/chip';
import { Notice } from '../ui/notice';
import type { Choice } from './use-choice';
import type { Schedule } from './use-schedule';

interface ChoiceNoticeProps {
  unit: Unit;
  schedule: Schedule;
  choice: Choice;
}

/** Why the customer did not get what they tapped, and what they can have instead. */
export function ChoiceNotice({
  unit,
  schedule,
  choice: { missed, limit, choose },
}: ChoiceNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  if (limit === 'too_long') return <Notice text={periodProblem(limit, unit).problem[language]} />;
  if (limit === 'interrupted') return <Notice text={t('schedule.interrupted')} />;
  if (!missed) return null;

  const nearest = nearestFree(unit.priceUnit, schedule.slots, missed);

  function label(period: Period): string {
    const { from, to } = daysOf(unit, period);
    if (unit.priceUnit === 'day') return format.dayRange(from, to);
    return from === schedule.day
      ? format.timeRange(period.start, period.end)
      : periodText(format, 'hour', period);
  }

  function take(period: Period): void {
    choose(period);
    schedule.moveTo({ day: listedDay(unit, period.start) });
  }

  return (
    <Notice
      tone="warning"
      title={t('schedule.taken')}
      text={t(nearest.length > 0 ? 'schedule.nearest' : 'schedule.nothingNear')}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 pt-1"
      >
        {nearest.map((period) => (
          <Chip
            key={period.start.getTime()}
            role="button"
            label={label(period)}
            onPress={() => take(period)}
          />
        ))}
      </ScrollView>
    </Notice>
  );
}
