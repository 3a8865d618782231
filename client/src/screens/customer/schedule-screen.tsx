import { MOST_SLOTS } from '@chalet/core/booking/period-problems';
import { quotePeriod } from '@chalet/core/booking/price';
import { instantsOf } from '@chalet/core/booking/selection';
import {
  checkPeriod,
  countSlots,
  listedDay,
  periodOfDay,
  type Period,
} from '@chalet/core/booking/slots';
import type { Day } from '@chalet/core/riyadh-time';
import type { Unit } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingPeriod } from '../../components/bookings/booking-period';
import { lengthText, periodText } from '../../components/bookings/period-text';
import { PriceRows } from '../../components/bookings/price-rows';
import { TotalBar } from '../../components/bookings/total-bar';
import { ChoiceNotice } from '../../components/schedule/choice-notice';
import { DayPicker } from '../../components/schedule/day-picker';
import { HourGrid } from '../../components/schedule/hour-grid';
import { useChoice } from '../../components/schedule/use-choice';
import { useSchedule } from '../../components/schedule/use-schedule';
import { Card } from '../../components/ui/card';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { FailureNotice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { ErrorState } from '../../components/ui/states';
import { Text } from '../../components/ui/text';
import { useFormat } from '../../i18n/format';
import { now } from '../../lib/clock';
import { linkedDay, linkedPeriod } from '../../navigation/linked-time';
import { useAppNavigation, type ScreenParams, type ScreenProps } from '../../navigation/routes';
import { answerOnly } from '../../store/select-result';
import { useUnitQuery } from '../../store/units/endpoints';

/** The days asked for in Search, where they make a booking. */
function searchedDays(unit: Unit, from: Day | undefined, to: Day | undefined): Period | null {
  if (!from || unit.priceUnit === 'hour') return null;
  const period = { start: periodOfDay(unit, from).start, end: periodOfDay(unit, to ?? from).end };
  return checkPeriod(unit, period, now()).ok ? period : null;
}

function UnitSchedule({
  unit,
  params,
}: {
  unit: Unit;
  params: ScreenParams['Schedule'];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { priceUnit } = unit;
  const from = linkedDay(params.from);
  const missed = linkedPeriod(params.takenStart, params.takenEnd);

  const schedule = useSchedule(unit, missed ? listedDay(unit, missed.start) : from);
  const choice = useChoice(priceUnit, schedule.slots, {
    chosen: searchedDays(unit, from, linkedDay(params.to)),
    missed,
  });
  const { chosen } = choice;
  const quote = chosen && quotePeriod(unit, chosen);
  const oneDay = chosen && priceUnit === 'day' && countSlots(priceUnit, chosen) === 1;

  if (schedule.error && schedule.slots.length === 0) {
    return (
      <Screen title={t('schedule.title')} subtitle={unit.name}>
        <ErrorState error={schedule.error} onRetry={schedule.refetch} />
      </Screen>
    );
  }

  function caption(): string {
    if (!chosen) return t(`schedule.hint.${priceUnit}`, { most: MOST_SLOTS.hour });
    const length = lengthText(t, priceUnit, chosen);
    const percent = quote?.percentOff;
    return percent ? `${length} · ${t('schedule.percentOff', { percent })}` : length;
  }

  const footer = (
    <>
      <ChoiceNotice unit={unit} schedule={schedule} choice={choice} />
      {chosen && (
        <Text variant="small" className="font-semibold">
          {priceUnit === 'day'
            ? t('schedule.checkOut', { end: format.dateTime(chosen.end) })
            : periodText(format, priceUnit, chosen)}
        </Text>
      )}
      <TotalBar
        total={quote?.total}
        caption={caption()}
        label={t('common.continue')}
        disabled={!chosen}
        onPress={() =>
          chosen && navigation.navigate('Checkout', { unitId: unit.id, ...instantsOf(chosen) })
        }
      />
    </>
  );

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={unit.name}
      footer={footer}
      onRefresh={schedule.refetch}
      contentClassName="gap-3"
    >
      <FailureNotice error={schedule.error} onRetry={schedule.refetch} />
      <DayPicker unit={unit} schedule={schedule} choice={choice} />
      {schedule.view === 'week' && <HourGrid schedule={schedule} choice={choice} />}
      {oneDay && (
        <Text variant="label" align="center">
          {t('schedule.lengthen')}
        </Text>
      )}
      {chosen && quote && (
        <Card>
          <BookingPeriod booking={{ unit, ...instantsOf(chosen) }} />
          <PriceRows priceUnit={priceUnit} period={chosen} quote={quote} />
        </Card>
      )}
    </Screen>
  );
}

export function ScheduleScreen({ route: { params } }: ScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedScreen
      title={t('schedule.title')}
      query={useUnitQuery(params.unitId, { selectFromResult: answerOnly })}
    >
      {(unit) => <UnitSchedule key={JSON.stringify(params)} unit={unit} params={params} />}
    </LoadedScreen>
  );
}
