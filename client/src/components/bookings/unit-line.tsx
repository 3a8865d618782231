import type { BookingSummary } from '@chalet/core/wire/bookings';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Text } from '../ui/text';
import { UnitPhoto } from '../units/unit-photo';

/** A unit's photo and name. Children take the place of its category and city. */
export function UnitLine({
  unit,
  children,
}: PropsWithChildren<Pick<BookingSummary, 'unit'>>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <UnitPhoto url={unit.photo} category={unit.category} className="h-20 w-20 rounded-lg" />
      <View className="flex-1">
        <Text numberOfLines={2} className="font-bold">
          {unit.name}
        </Text>
        {children ?? (
          <Text variant="label">
            {t(`common.category.${unit.category}`)} · {format.city(unit.city)}
          </Text>
        )}
      </View>
    </View>
  );
}
