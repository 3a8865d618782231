import { MOST_STARS } from '@chalet/core/units/reviews';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export const STARS = Array.from({ length: MOST_STARS }, (_, index) => index + 1);

/** One review's stars. */
export function Stars({ value, size = 15 }: { value: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('units.stars', { count: value })}
      className="flex-row gap-0.5"
    >
      {STARS.map((star) => (
        <Icon key={star} as={Star} size={size} filled color={star <= value ? 'accent' : 'border'} />
      ))}
    </View>
  );
}

/** An average, and how many reviews it comes from. */
export function Rating({ average, count }: { average: number; count: number }): ReactElement {
  const { t } = useTranslation();
  if (count === 0) return <Text variant="caption">{t('units.notRated')}</Text>;
  const shown = average.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={t('units.rated', { average: shown, count })}
      className="flex-row items-center gap-1"
    >
      <Icon as={Star} size={15} filled color="accent" />
      <Text variant="small" className="font-bold">
        {shown}
      </Text>
      <Text variant="caption">({count})</Text>
    </View>
  );
}
