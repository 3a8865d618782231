import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { toggled } from '../../lib/toggled';
import type { SearchFilters } from '../../store/units/filters';
import { Chip } from '../ui/chip';
import { describeAmenity } from '../units/amenity-list';

interface ActiveFiltersProps {
  filters: SearchFilters;
  onChange: (change: SearchFilters) => void;
}

/** Each filter in force that has no field in view, as a chip that takes it off. */
export function ActiveFilters({ filters, onChange }: ActiveFiltersProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { to, minPrice, maxPrice, minArea, minRating, capacity, hasOffer } = filters;
  const amenities = filters.amenities?.split(',') ?? [];
  const andUp = (value: string): string => t('units.search.andUp', { value });

  const removals = new Map<string, SearchFilters>();
  if (to) removals.set(t('units.search.upTo', { value: format.day(to) }), { to: undefined });
  if (minPrice) removals.set(andUp(format.money(minPrice)), { minPrice: undefined });
  if (maxPrice)
    removals.set(t('units.search.upTo', { value: format.money(maxPrice) }), {
      maxPrice: undefined,
    });
  if (minArea)
    removals.set(andUp(t('units.squareMetres', { area: minArea })), { minArea: undefined });
  if (capacity) removals.set(t('units.search.fits', { value: capacity }), { capacity: undefined });
  if (minRating)
    removals.set(t('units.search.ratedFrom', { value: minRating }), { minRating: undefined });
  if (hasOffer) removals.set(t('units.search.hasOffer'), { hasOffer: undefined });
  for (const amenity of amenities) {
    const others = toggled(amenities, amenity).join(',');
    removals.set(describeAmenity(amenity, t).label, { amenities: others || undefined });
  }
  if (removals.size === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {[...removals].map(([filter, removal]) => (
        <Chip
          key={filter}
          selected
          role="button"
          icon={X}
          label={filter}
          aria-label={t('units.search.remove', { filter })}
          onPress={() => onChange(removal)}
        />
      ))}
    </View>
  );
}
