import { lastBookableDay } from '@chalet/core/booking/slots';
import { riyadhDay, type Day } from '@chalet/core/riyadh-time';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { now } from '../../lib/clock';
import { toggled } from '../../lib/toggled';
import { Button } from '../ui/button';
import { Section } from '../ui/card';
import { Chip } from '../ui/chip';
import { Dialog } from '../ui/dialog';
import { FieldError } from '../ui/field';
import { CalendarDay, MonthCalendar } from '../ui/month-calendar';
import { Text } from '../ui/text';
import type { UnitFormProps } from './unit-form';

export function BlackoutsSection({ form: { control } }: UnitFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: 'blackoutDates' });
  const [month, setMonth] = useState<Day | null>(null);
  const today = riyadhDay(now());
  const toggle = (day: Day): void => field.onChange(toggled(field.value, day).sort());
  const close = (): void => setMonth(null);

  return (
    <Section card title={t('ownerTools.editor.blackouts')}>
      <Text variant="caption">{t('ownerTools.editor.blackoutsHint')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {field.value.map((day) => (
          <Chip
            key={day}
            role="button"
            icon={X}
            label={format.day(day)}
            aria-label={t('ownerTools.editor.reopen', { day: format.day(day) })}
            onPress={() => toggle(day)}
          />
        ))}
        <Button
          small
          variant="tinted"
          icon={CalendarOff}
          label={t('ownerTools.editor.chooseBlackouts')}
          onPress={() => setMonth(today)}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      {month !== null && (
        <Dialog
          title={t('ownerTools.editor.blackouts')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <MonthCalendar
            month={month}
            onMonthChange={setMonth}
            minDay={today}
            maxDay={lastBookableDay(now())}
            renderDay={(day) => (
              <CalendarDay
                day={day}
                selected={field.value.includes(day)}
                disabled={day < today}
                onPress={toggle}
              />
            )}
          />
        </Dialog>
      )}
    </Section>
  );
}
