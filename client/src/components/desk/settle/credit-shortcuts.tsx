import { percentOf, type Halalas } from '@chalet/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { cn } from '../../../lib/cn';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const PERCENTS_OF_COST = [25, 50];

interface CreditShortcutsProps {
  cost: Halalas;
  left: Halalas;
  chosen: Halalas;
  onChoose: (sum: Halalas) => void;
}

export function CreditShortcuts({
  cost,
  left,
  chosen,
  onChoose,
}: CreditShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shares = PERCENTS_OF_COST.map((percent) => ({
    label: `${percent}%`,
    sum: percentOf(cost, percent),
  }));
  const shortcuts = [
    ...shares.filter(({ sum }) => sum < left),
    { label: t('desk.credit.all'), sum: left },
  ];

  return (
    <View role="radiogroup" aria-label={t('desk.credit.shortcuts')} className="flex-row gap-2">
      {shortcuts.map(({ label, sum }) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={sum === chosen}
          onPress={() => onChoose(sum)}
          className={cn(
            'flex-1 justify-center rounded-lg border px-1 py-2',
            sum === chosen ? 'border-link bg-primary-tint' : 'border-outline hover:bg-muted',
          )}
        >
          <Text variant="small" align="center" className="font-bold">
            {label}
          </Text>
          <Text variant="caption" align="center">
            {format.money(sum)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
