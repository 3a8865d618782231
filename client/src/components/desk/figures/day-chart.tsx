import type { DeskFigures } from '@chalet/core/wire/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { cn } from '../../../lib/cn';
import { useWide } from '../../../lib/use-wide';
import { Section } from '../../ui/card';
import { Text } from '../../ui/text';

const PLOT_HEIGHT = 160;
const WEEK = 7;

/** Tickets by day as columns. They are plain views, so time runs the way the language does. */
export function DayChart({ days }: { days: DeskFigures['byDay'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const roomy = useWide() || days.length <= WEEK;
  const half = Math.max(1, ...days.map(({ tickets }) => Math.ceil(tickets / 2)));
  const heightOf = (tickets: number): number => (tickets / (2 * half)) * PLOT_HEIGHT;

  const [first, last] = [days[0], days.at(-1)];
  const period = first && last && (
    <Text variant="caption">{`${format.shortDay(first.day)} – ${format.shortDay(last.day)}`}</Text>
  );

  return (
    <Section card title={t('desk.figures.byDay')} action={period}>
      {/* The screen has nothing else to focus, and a keyboard must be able to scroll it. */}
      <View role="group" tabIndex={0} aria-label={t('desk.figures.byDay')} className="pt-5">
        <View aria-hidden className="absolute inset-x-0 top-5" style={{ height: PLOT_HEIGHT }}>
          {[0, half, 2 * half].map((level) => (
            <View
              key={level}
              className="absolute inset-x-0 -mb-2.5 h-5 flex-row items-center"
              style={{ bottom: heightOf(level) }}
            >
              <Text variant="caption" allowFontScaling={false} className="w-7">
                {level}
              </Text>
              <View className="h-px flex-1 bg-border" />
            </View>
          ))}
        </View>
        <View className="flex-row ps-7">
          {days.map(({ day, tickets }, index) => {
            const daysAgo = days.length - 1 - index;
            return (
              <View
                key={day}
                accessible
                role="img"
                aria-label={`${format.day(day)}: ${t('desk.figures.tickets', { count: tickets })}`}
                className="flex-1 items-center"
              >
                <View className="w-full items-center justify-end" style={{ height: PLOT_HEIGHT }}>
                  {roomy && tickets > 0 && (
                    <Text allowFontScaling={false} className="text-xs font-semibold">
                      {tickets}
                    </Text>
                  )}
                  <View
                    className={cn(
                      'w-2/3 max-w-12 rounded-t',
                      daysAgo === 0 ? 'bg-link' : 'bg-primary',
                    )}
                    style={{ height: heightOf(tickets) }}
                  />
                </View>
                {(roomy || daysAgo % WEEK === 0) && (
                  <Text
                    variant="caption"
                    align="center"
                    allowFontScaling={false}
                    className="mt-1 w-6"
                  >
                    {Number(day.slice(8))}
                  </Text>
                )}
              </View>
            );
          })}
        </View>
      </View>
    </Section>
  );
}
