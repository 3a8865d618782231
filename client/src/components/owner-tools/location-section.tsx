import { CITIES, type City } from '@chalet/core/cities';
import { UNIT_FIELDS } from '@chalet/core/input/unit';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../ui/card';
import { FormField } from '../ui/form';
import { Text } from '../ui/text';
import { CitySelect } from '../units/city-select';
import { MapPin } from '../units/map-pin';
import type { UnitFormProps } from './unit-form';

const COORDINATES = ['lat', 'lng'] as const;

export function LocationSection({ form: { control, setValue } }: UnitFormProps): ReactElement {
  const { t } = useTranslation();
  const { field: city, fieldState } = useController({
    control,
    name: 'city',
    rules: { required: t('ownerTools.editor.cityMissing') },
  });
  const [typedLat, typedLng] = useWatch({ control, name: COORDINATES });
  const [lat, lng] = [UNIT_FIELDS.lat(typedLat), UNIT_FIELDS.lng(typedLng)];

  function movePin(point: { lat: number; lng: number }): void {
    for (const name of COORDINATES) {
      setValue(name, String(Number(point[name].toFixed(6))), { shouldValidate: true });
    }
  }

  function setCity(chosen: City): void {
    if (chosen !== city.value) movePin(CITIES[chosen]);
    city.onChange(chosen);
  }

  return (
    <Section card title={t('units.location')}>
      <CitySelect value={city.value} onChange={setCity} error={fieldState.error?.message} />
      <FormField
        optional
        control={control}
        name="address"
        label={t('ownerTools.editor.address')}
        placeholder={t('ownerTools.editor.addressExample')}
        parse={UNIT_FIELDS.address}
      />
      <View className="flex-row gap-3">
        {COORDINATES.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`ownerTools.editor.${name}`)}
            inputMode="decimal"
            parse={UNIT_FIELDS[name]}
            className="flex-1"
          />
        ))}
      </View>
      <Text variant="caption">{t('ownerTools.editor.pinHint')}</Text>
      {city.value && lat.ok && lng.ok && (
        <MapPin city={city.value} lat={lat.value} lng={lng.value} onMove={movePin} />
      )}
    </Section>
  );
}
