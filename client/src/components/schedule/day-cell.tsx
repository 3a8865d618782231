import { bestPercentOff } from '@chalet/core/booking/price';
import { dayStatus } from '@chalet/core/booking/schedule-page';
import type { DayRange } from '@chalet/core/booking/slots';
import { leftToRight } from '@chalet/core/language';
import type { Day } from '@chalet/core/riyadh-time';
import type { Offer } from '@chalet/core/wire/units';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { cn } from '../../lib/cn';
import { Icon } from '../ui/icon';
import { Skeleton } from '../ui/states';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import type { Schedule } from './use-schedule';

interface DayCellProps {
  day: Day;
  schedule: Schedule;
  offers: Offer[];
  chosen: DayRange | null;
  onPress: (day: Day) => void;
}

export function DayCell({
  day,
  schedule: { slots, bookable },
  offers,
  chosen,
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const status = day < bookable.from || day > bookable.to ? 'closed' : dayStatus(slots, day);
  if (!status) return <Skeleton className="mx-0.5 h-12" />;

  const percent = status === 'free' ? bestPercentOff(offers, day) : 0;
  const inside = chosen !== null && chosen.from <= day && day <= chosen.to;
  const [first, last] = [day === chosen?.from, day === chosen?.to];
  const words = [format.fullDay(day), t(`schedule.status.${status}`)];
  if (percent > 0) words.push(t('schedule.percentOff', { percent }));

  return (
    <Touchable
      role="checkbox"
      aria-label={words.join(', ')}
      aria-checked={inside}
      disabled={status === 'closed' || status === 'blackout'}
      onPress={() => onPress(day)}
      className="px-0.5"
    >
      {inside && (
        <View className="absolute inset-0 flex-row">
          <View className={cn('flex-1', !first && 'bg-primary-tint')} />
          <View className={cn('flex-1', !last && 'bg-primary-tint')} />
        </View>
      )}
      <View
        className={cn(
          'min-h-12 items-center justify-center rounded-lg',
          status === 'taken' && 'bg-muted',
          status === 'closed' && 'opacity-30',
          (first || last) && 'bg-primary',
        )}
      >
        <Text
          maxFontSizeMultiplier={1.4}
          className={cn(
            'leading-6',
            status === 'free' ? 'font-semibold' : 'text-quiet',
            status === 'taken' && 'line-through',
            (first || last) && 'font-bold text-inverse',
          )}
        >
          {Number(day.slice(8))}
        </Text>
        {status === 'blackout' && (
          <Icon as={Ban} size={11} color="quiet" className="absolute bottom-0.5" />
        )}
        {percent > 0 && (
          <Text
            maxFontSizeMultiplier={1.2}
            className={cn(
              'absolute bottom-px text-[11px] font-bold leading-4',
              first || last ? 'text-inverse' : 'text-success',
            )}
          >
            {leftToRight(`−${percent}%`)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function DayLegend(): ReactElement {
  const { t } = useTranslation();
  const marks = [
    {
      label: t('schedule.status.taken'),
      mark: (
        <Text variant="caption" className="rounded bg-muted px-1 line-through">
          15
        </Text>
      ),
    },
    { label: t('schedule.status.blackout'), mark: <Icon as={Ban} size={13} color="quiet" /> },
    {
      label: t('schedule.offer'),
      mark: (
        <Text variant="caption" className="font-bold text-success">
          %
        </Text>
      ),
    },
  ];
  return (
    <View
      aria-hidden
      className="flex-row flex-wrap justify-center gap-x-5 border-t border-border pb-1 pt-2.5"
    >
      {marks.map(({ label, mark }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          {mark}
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
