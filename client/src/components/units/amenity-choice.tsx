import { AMENITIES, type Amenity, type Category } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggled } from '../../lib/toggled';
import { Chip } from '../ui/chip';
import { Field } from '../ui/field';
import { describeAmenity } from './amenity-list';

const USUAL: Record<Category, Amenity[]> = {
  chalet: [
    'pool',
    'majlis',
    'bbq',
    'garden',
    'kitchen',
    'playground',
    'air_conditioning',
    'sound_system',
  ],
  pitch: ['floodlights', 'changing_rooms', 'showers', 'seating', 'air_conditioning'],
  hall: [
    'stage',
    'sound_system',
    'catering',
    'bridal_suite',
    'majlis',
    'garden',
    'kitchen',
    'air_conditioning',
  ],
};
const ANYWHERE: Amenity[] = ['parking', 'wifi', 'prayer_room'];

interface AmenityChoiceProps {
  /** Narrows the list to what such a place may have. */
  category: Category | undefined;
  value: string[];
  onChange: (amenities: string[]) => void;
}

export function AmenityChoice({ category, value, onChange }: AmenityChoiceProps): ReactElement {
  const { t } = useTranslation();
  const offered = new Set([
    ...(category ? [...USUAL[category], ...ANYWHERE] : AMENITIES),
    ...value,
  ]);
  return (
    <Field label={t('units.amenities')}>
      <View className="flex-row flex-wrap gap-2">
        {[...offered].map((amenity) => (
          <Chip
            key={amenity}
            selected={value.includes(amenity)}
            onPress={() => onChange(toggled(value, amenity))}
            {...describeAmenity(amenity, t)}
          />
        ))}
      </View>
    </Field>
  );
}
