import { riyadhDay, type Day } from '@chalet/core/riyadh-time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import { now } from '../../lib/clock';
import { Dialog } from './dialog';
import { PickerField, type PickerProps } from './field';
import { CalendarDay, MonthCalendar } from './month-calendar';

interface DateFieldProps extends PickerProps {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  /** Today, unless given. */
  minDay?: Day;
  maxDay?: Day;
}

export function DateField({
  value,
  onChange,
  minDay = riyadhDay(now()),
  maxDay,
  ...field
}: DateFieldProps): ReactElement {
  const format = useFormat();
  const [openMonth, setOpenMonth] = useState<Day | null>(null);

  function choose(day: Day): void {
    onChange(day);
    setOpenMonth(null);
  }

  return (
    <>
      <PickerField
        icon={CalendarDays}
        shown={value ? format.day(value) : undefined}
        onPress={() => setOpenMonth(value || minDay)}
        {...field}
      />
      {openMonth !== null && (
        <Dialog title={field.label} onClose={() => setOpenMonth(null)}>
          <MonthCalendar
            month={openMonth}
            onMonthChange={setOpenMonth}
            minDay={minDay}
            maxDay={maxDay}
            renderDay={(day) => (
              <CalendarDay
                day={day}
                selected={day === value}
                disabled={day < minDay || (maxDay !== undefined && day > maxDay)}
                onPress={choose}
              />
            )}
          />
        </Dialog>
      )}
    </>
  );
}
