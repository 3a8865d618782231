import { CITIES, CITY_KEYS, type City } from '@chalet/core/cities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import type { PickerProps } from '../ui/field';
import { Select } from '../ui/select';

interface CitySelectProps extends Partial<PickerProps> {
  value: City | null;
  onChange: (city: City) => void;
}

export function CitySelect(props: CitySelectProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const options = CITY_KEYS.map((city) => {
    const { ar, en, also = [] } = CITIES[city];
    return { value: city, label: format.city(city), keywords: [ar, en, ...also] };
  });
  return <Select label={t('units.city')} options={options} {...props} />;
}
