import { toHalalas } from '@chalet/core/money';
import { reducedPrice } from '@chalet/core/units/reduced-price';
import type { UnitSummary } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Gradient } from '../ui/gradient';
import { Money } from '../ui/money';
import { Text } from '../ui/text';

export function OfferBadge({
  percent,
  className,
}: {
  percent: number;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (percent === 0) return null;
  return (
    <Gradient className={cn('rounded-full px-3 py-1', className)}>
      <Text variant="caption" className="font-bold text-inverse">
        {t('units.percentOff', { percent })}
      </Text>
    </Gradient>
  );
}

interface UnitPriceProps {
  unit: Pick<UnitSummary, 'basePrice' | 'priceUnit' | 'percentOff'>;
}

export function UnitPrice({ unit }: UnitPriceProps): ReactElement {
  const { t } = useTranslation();
  const { basePrice, priceUnit, percentOff } = unit;
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
      <Money
        variant="heading"
        className="text-link"
        amount={reducedPrice(toHalalas(basePrice), percentOff)}
      />
      <Text variant="caption">{t(`units.per.${priceUnit}`)}</Text>
      {percentOff > 0 && (
        <Money aria-hidden variant="caption" className="line-through" amount={basePrice} />
      )}
    </View>
  );
}
