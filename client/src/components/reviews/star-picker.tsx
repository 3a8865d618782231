import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '../ui/field';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { STARS } from '../units/stars';

interface StarPickerProps {
  /** 0 until one is chosen. */
  value: number;
  onChange: (stars: number) => void;
  error: string | undefined;
}

export function StarPicker({ value, onChange, error }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const verdict = t('units.rate.verdicts', { returnObjects: true })[value - 1];
  return (
    <View className="items-center gap-1">
      <Text variant="heading" align="center">
        {t('units.rate.question')}
      </Text>
      <View role="radiogroup" aria-label={t('units.rate.question')} className="flex-row">
        {STARS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('units.stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            className="p-2"
          >
            <Icon
              as={Star}
              size={38}
              filled={count <= value}
              color={count <= value ? 'accent' : 'outline'}
            />
          </Touchable>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="label">{verdict ?? t('units.rate.tapStar')}</Text>
      )}
    </View>
  );
}
