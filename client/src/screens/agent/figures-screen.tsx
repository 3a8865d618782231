import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayChart } from '../../components/desk/figures/day-chart';
import { HeadlineFigures } from '../../components/desk/figures/headline-figures';
import { Ranking } from '../../components/desk/figures/ranking';
import { Screen } from '../../components/ui/screen';
import { QueryState } from '../../components/ui/states';
import { Tabs } from '../../components/ui/tabs';
import { useFiguresQuery } from '../../store/desk/endpoints';

const PERIODS = [7, 30] as const;

export function FiguresScreen(): ReactElement {
  const { t } = useTranslation();
  const [days, setDays] = useState<number>(PERIODS[0]);
  // A tab stays mounted, so the figures are asked for afresh each time it is shown.
  const query = useFiguresQuery(days, { skip: !useIsFocused(), pollingInterval: 60_000 });
  const periods = PERIODS.map((count) => ({
    value: count,
    label: t('desk.figures.last', { count }),
  }));

  return (
    <Screen
      title={t('common.places.Figures')}
      width="wide"
      onRefresh={query.refetch}
      toolbar={<Tabs options={periods} value={days} onChange={setDays} />}
    >
      <QueryState query={query}>
        {(figures) => (
          <>
            <HeadlineFigures figures={figures} />
            <DayChart days={figures.byDay} />
            <View className="flex-row flex-wrap gap-4">
              <Ranking
                title={t('desk.figures.topics')}
                rows={figures.topTopics.map(({ topic, complaints }) => ({
                  key: topic,
                  name: t(`support.topics.${topic}`),
                  complaints,
                }))}
              />
              <Ranking
                title={t('desk.figures.units')}
                rows={figures.topUnits.map((unit) => ({ key: unit.unitId, ...unit }))}
              />
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
