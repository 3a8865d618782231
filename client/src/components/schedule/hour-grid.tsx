import { MOST_SLOTS } from '@chalet/core/booking/period-problems';
import { isWithin } from '@chalet/core/booking/selection';
import type { Period } from '@chalet/core/booking/slots';
import { riyadhDay, riyadhHour, type Day } from '@chalet/core/riyadh-time';
import type { Slot } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { cn } from '../../lib/cn';
import { Section } from '../ui/card';
import { Notice } from '../ui/notice';
import { Skeleton } from '../ui/states';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import type { Choice } from './use-choice';
import type { Schedule } from './use-schedule';

const PARTS = ['early', 'morning', 'afternoon', 'evening', 'late'] as const;

function partOf(slot: Slot, day: Day): (typeof PARTS)[number] | undefined {
  return riyadhDay(slot.start) > day ? 'late' : PARTS[Math.floor(riyadhHour(slot.start) / 6)];
}

/** A day's hours. A pitch that never closes adds the next day's first once its last is chosen. */
function hoursOf({ slots, day }: Schedule, chosen: Period | null): Slot[] {
  const own = slots.filter((slot) => slot.day === day);
  const next = slots.filter((slot) => slot.day > day).slice(0, MOST_SLOTS.hour - 1);
  const last = own.at(-1);
  const runsOn = last && chosen && isWithin(last, chosen) && next[0]?.start === last.end;
  return runsOn ? [...own, ...next] : own;
}

function HourChip({ slot, choice: { chosen, tap } }: { slot: Slot; choice: Choice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const selected = chosen !== null && isWithin(slot, chosen);
  return (
    <View className="w-1/4 p-1 sm:w-1/6">
      <Touchable
        role="checkbox"
        aria-label={`${format.timeRange(slot.start, slot.end)}, ${t(`schedule.status.${slot.status}`)}`}
        aria-checked={selected}
        onPress={() => tap(slot)}
        className={cn(
          'min-h-11 justify-center rounded-lg border border-outline',
          !slot.free && 'border-muted bg-muted',
          selected && 'border-primary bg-primary-tint',
        )}
      >
        <Text
          align="center"
          maxFontSizeMultiplier={1.4}
          className={cn(
            slot.free ? 'font-semibold' : 'text-quiet line-through',
            selected && 'font-bold text-link',
          )}
        >
          {format.time(slot.start)}
        </Text>
      </Touchable>
    </View>
  );
}

export function HourGrid({
  schedule,
  choice,
}: {
  schedule: Schedule;
  choice: Choice;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { day } = schedule;
  const hours = hoursOf(schedule, choice.chosen);
  const onSale = hours.filter((slot) => slot.free || slot.status === 'taken');
  const groups = PARTS.map((part) => ({
    part,
    slots: onSale.filter((slot) => partOf(slot, day) === part),
  }));

  return (
    <Section
      card
      title={format.day(day)}
      action={<Text variant="caption">{format.hijri(day)}</Text>}
    >
      {hours.length === 0 && <Skeleton className="h-40" />}
      {hours.length > 0 && !hours.some((slot) => slot.free) && (
        <Notice tone="neutral" text={t('schedule.noHours')} />
      )}
      {groups
        .filter(({ slots }) => slots.length > 0)
        .map(({ part, slots }) => (
          <View key={part}>
            <Text variant="caption">{t(`schedule.parts.${part}`)}</Text>
            <View className="-mx-1 flex-row flex-wrap">
              {slots.map((slot) => (
                <HourChip key={slot.start} slot={slot} choice={choice} />
              ))}
            </View>
          </View>
        ))}
    </Section>
  );
}
