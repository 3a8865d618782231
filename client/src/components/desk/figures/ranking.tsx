import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../../ui/card';
import { Text } from '../../ui/text';

interface RankingProps {
  title: string;
  rows: { key: string; name: string; complaints: number }[];
}

export function Ranking({ title, rows }: RankingProps): ReactElement {
  const { t } = useTranslation();
  const most = Math.max(...rows.map(({ complaints }) => complaints));
  return (
    <Section card title={title} className="shrink grow basis-80">
      {rows.length === 0 && <Text variant="label">{t('desk.figures.noComplaints')}</Text>}
      {rows.map(({ key, name, complaints }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${name}: ${complaints}`}
          className="gap-1"
        >
          <View className="flex-row justify-between gap-3">
            <Text variant="small" className="shrink">
              {name}
            </Text>
            <Text variant="small" className="font-bold">
              {complaints}
            </Text>
          </View>
          <View className="h-1.5 flex-row rounded-full bg-muted">
            <View
              className="rounded-full bg-secondary"
              style={{ width: `${(100 * complaints) / most}%` }}
            />
          </View>
        </View>
      ))}
    </Section>
  );
}
