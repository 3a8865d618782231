import { lastBookableDay } from '@chalet/core/booking/slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { now } from '../../lib/clock';
import type { SearchFilters } from '../../store/units/filters';
import { DateField } from '../ui/date-field';
import { CitySelect } from '../units/city-select';

interface WhereAndWhenProps {
  filters: SearchFilters;
  onChange: (change: SearchFilters) => void;
}

/** The two filters that nearly every search needs, kept in view. */
export function WhereAndWhen({
  filters: { city, from },
  onChange,
}: WhereAndWhenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="max-w-md flex-row gap-2">
      <CitySelect
        hideLabel
        label={t('units.search.where')}
        placeholder={t('units.search.anywhere')}
        className="flex-1"
        value={city ?? null}
        onClear={() => onChange({ city: undefined })}
        onChange={(chosen) => onChange({ city: chosen })}
      />
      <DateField
        hideLabel
        label={t('units.search.when')}
        placeholder={t('units.search.anyDay')}
        className="flex-[1.2]"
        value={from}
        onClear={() => onChange({ from: undefined, to: undefined })}
        maxDay={lastBookableDay(now())}
        onChange={(day) => onChange({ from: day, to: undefined })}
      />
    </View>
  );
}
