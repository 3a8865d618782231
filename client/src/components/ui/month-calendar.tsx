import { firstOfMonth, plusMonths, type Day } from '@chalet/core/riyadh-time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { useFormat } from '../../i18n/format';
import { cn } from '../../lib/cn';
import { IconButton } from './button';
import { Text } from './text';
import { Touchable } from './touchable';

type DayRenderer = (day: Day) => ReactNode;

// The library memoises its cells, so a context carries changes past it.
const DayRendererContext = createContext<DayRenderer>(() => null);

function Cell({ date }: { date?: { dateString: Day } }): ReactElement {
  const renderDay = use(DayRendererContext);
  return <View className="w-full">{date && renderDay(date.dateString)}</View>;
}

const NoHeader = (): null => null;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0 };

interface MonthCalendarProps {
  /** Any day of the month to show. */
  month: Day;
  onMonthChange: (firstDay: Day) => void;
  /** The arrows stop at the months of these days. */
  minDay?: Day;
  maxDay?: Day;
  subtitle?: string;
  renderDay: DayRenderer;
}

export function MonthCalendar({
  month,
  onMonthChange,
  minDay,
  maxDay,
  subtitle,
  renderDay,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const first = firstOfMonth(month);
  const next = plusMonths(first, 1);

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          mirrored
          label={t('common.calendar.previous')}
          disabled={minDay !== undefined && first <= minDay}
          onPress={() => onMonthChange(plusMonths(first, -1))}
        />
        <View aria-live="polite" className="flex-1">
          <Text align="center" className="font-bold">
            {format.month(first)}
          </Text>
          {!!subtitle && (
            <Text variant="caption" align="center">
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton
          icon={ChevronRight}
          mirrored
          label={t('common.calendar.next')}
          disabled={maxDay !== undefined && next > maxDay}
          onPress={() => onMonthChange(next)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {t('common.calendar.weekdays', { returnObjects: true }).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.2}
            className="flex-1"
          >
            {weekday}
          </Text>
        ))}
      </View>
      <DayRendererContext value={renderDay}>
        <Calendar
          key={first}
          current={first}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Cell}
          theme={GRID_THEME}
          style={GRID_STYLE}
        />
      </DayRendererContext>
    </View>
  );
}

interface CalendarDayProps {
  day: Day;
  selected: boolean;
  disabled?: boolean;
  onPress: (day: Day) => void;
}

/** The plain cell, for a calendar that only picks dates. */
export function CalendarDay({ day, selected, disabled, onPress }: CalendarDayProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={useFormat().fullDay(day)}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress(day)}
      className={cn(
        'mx-px min-h-11 justify-center rounded-lg',
        selected && 'bg-primary',
        disabled && 'opacity-30',
      )}
    >
      <Text
        align="center"
        maxFontSizeMultiplier={1.4}
        className={cn(selected && 'font-bold text-inverse')}
      >
        {Number(day.slice(8))}
      </Text>
    </Touchable>
  );
}
