import { AMENITIES } from '@chalet/core/wire/units';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { AMENITY_ICONS } from './icons';

/** An amenity that is not on our list is shown as its owner typed it. */
export function describeAmenity(
  amenity: string,
  t: TFunction,
): { label: string; icon: LucideIcon } {
  const known = AMENITIES.find((key) => key === amenity);
  return known
    ? { label: t(`common.amenities.${known}`), icon: AMENITY_ICONS[known] }
    : { label: amenity, icon: Check };
}

export function AmenityList({ amenities }: { amenities: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {amenities.map((amenity) => {
        const { label, icon } = describeAmenity(amenity, t);
        return (
          <View key={amenity} className="w-1/2 flex-row items-center gap-2 pe-2">
            <Icon as={icon} size={18} color="link" />
            <Text variant="small" className="shrink">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
