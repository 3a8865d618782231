import { UNIT_FIELDS } from '@chalet/core/input/unit';
import { DEFAULT_HOURS, priceUnitOf } from '@chalet/core/units/hours';
import { CATEGORIES, type Category } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../ui/card';
import { ChipChoice } from '../ui/chip';
import { FormField } from '../ui/form';
import { AmenityChoice } from '../units/amenity-choice';
import { CATEGORY_ICONS } from '../units/icons';
import type { UnitFormProps } from './unit-form';

export function BasicsSection({ form: { control, setValue } }: UnitFormProps): ReactElement {
  const { t } = useTranslation();
  const [category, amenities] = useWatch({ control, name: ['category', 'amenities'] });
  const number = { control, inputMode: 'numeric', className: 'flex-1' } as const;

  function setCategory(chosen: Category): void {
    setValue('category', chosen);
    if (priceUnitOf(chosen) === priceUnitOf(category)) return;
    const { opensAt, closesAt } = DEFAULT_HOURS[priceUnitOf(chosen)];
    setValue('opensAt', opensAt);
    setValue('closesAt', closesAt, { shouldValidate: true });
  }

  return (
    <Section card title={t('ownerTools.editor.basics')}>
      <ChipChoice
        label={t('ownerTools.editor.category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`common.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={category}
        onChange={setCategory}
      />
      <FormField
        control={control}
        name="name"
        label={t('ownerTools.editor.name')}
        parse={UNIT_FIELDS.name}
      />
      <FormField
        multiline
        optional
        control={control}
        name="description"
        label={t('ownerTools.description')}
        parse={UNIT_FIELDS.description}
      />
      <View className="flex-row gap-3">
        <FormField
          {...number}
          name="areaM2"
          label={t('units.area')}
          suffix={t('units.areaUnit')}
          parse={UNIT_FIELDS.areaM2}
        />
        <FormField
          {...number}
          name="capacity"
          label={t('units.capacity')}
          suffix={t(`ownerTools.editor.people.${priceUnitOf(category)}`)}
          parse={UNIT_FIELDS.capacity}
        />
      </View>
      <AmenityChoice
        category={category}
        value={amenities}
        onChange={(chosen) => setValue('amenities', chosen)}
      />
    </Section>
  );
}
