import { daysOf } from '@chalet/core/booking/slots';
import { eachDay, plusDays, type Day } from '@chalet/core/riyadh-time';
import type { Unit } from '@chalet/core/wire/units';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Button, IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { MonthCalendar } from '../ui/month-calendar';
import { Text } from '../ui/text';
import { DayCell, DayLegend } from './day-cell';
import type { Choice } from './use-choice';
import type { Schedule } from './use-schedule';

interface WeekStripProps {
  schedule: Schedule;
  renderDay: (day: Day) => ReactElement;
}

function WeekStrip({
  schedule: { day, shown, bookable, moveTo },
  renderDay,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const month = useFormat().month(day);
  const weekdays = t('common.calendar.weekdays', { returnObjects: true });
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          mirrored
          label={t('schedule.previousWeek')}
          disabled={shown.from <= bookable.from}
          onPress={() => moveTo({ day: plusDays(day, -7) })}
        />
        <Button
          small
          variant="ghost"
          icon={CalendarDays}
          label={month}
          aria-label={t('schedule.showMonth', { month })}
          onPress={() => moveTo({ view: 'month' })}
          className="shrink"
        />
        <IconButton
          icon={ChevronRight}
          mirrored
          label={t('schedule.nextWeek')}
          disabled={shown.to >= bookable.to}
          onPress={() => moveTo({ day: plusDays(day, 7) })}
        />
      </View>
      <View className="flex-row">
        {eachDay(shown.from, shown.to).map((each) => (
          <View key={each} className="flex-1 gap-1">
            <Text aria-hidden variant="caption" align="center" maxFontSizeMultiplier={1.2}>
              {weekdays[new Date(each).getUTCDay()]}
            </Text>
            {renderDay(each)}
          </View>
        ))}
      </View>
    </View>
  );
}

interface DayPickerProps {
  unit: Unit;
  schedule: Schedule;
  choice: Choice;
}

/** Chooses a chalet's or hall's days, or the day whose hours a pitch shows. */
export function DayPicker({
  unit,
  schedule,
  choice: { chosen, tap },
}: DayPickerProps): ReactElement {
  const format = useFormat();
  const { view, shown, bookable, slots, moveTo } = schedule;
  const byHour = unit.priceUnit === 'hour';
  const marked = byHour ? { from: schedule.day, to: schedule.day } : chosen && daysOf(unit, chosen);

  function press(day: Day): void {
    const slot = slots.find((each) => each.day === day);
    if (byHour) moveTo({ view: 'week', day });
    else if (slot) tap(slot);
  }

  const renderDay = (day: Day): ReactElement => (
    <DayCell day={day} schedule={schedule} offers={unit.offers} chosen={marked} onPress={press} />
  );

  return (
    <Card className="gap-1 p-2">
      {view === 'week' ? (
        <WeekStrip schedule={schedule} renderDay={renderDay} />
      ) : (
        <>
          <MonthCalendar
            month={shown.from}
            minDay={bookable.from}
            maxDay={bookable.to}
            subtitle={format.hijriMonths(shown.from, shown.to)}
            onMonthChange={(day) => moveTo({ day })}
            renderDay={renderDay}
          />
          <DayLegend />
        </>
      )}
    </Card>
  );
}
