import { UNIT_FIELDS } from '@chalet/core/input/unit';
import { CURRENCY } from '@chalet/core/money';
import { hourOfDay } from '@chalet/core/riyadh-time';
import { checkHours, priceUnitOf } from '@chalet/core/units/hours';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Section } from '../ui/card';
import { Field } from '../ui/field';
import { FormField } from '../ui/form';
import { Select } from '../ui/select';
import type { UnitFormProps, UnitValues } from './unit-form';

const HOURS = Array.from({ length: 24 }, (_, hour) => ({
  value: hourOfDay(hour),
  label: hourOfDay(hour),
}));

export function PricingSection({ form: { control } }: UnitFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const priceUnit = priceUnitOf(useWatch({ control, name: 'category' }));

  function validate(_closesAt: string, values: UnitValues): true | string {
    const hours = checkHours(values.category, values);
    return hours.ok || hours.problem[language];
  }

  const opens = useController({ control, name: 'opensAt', rules: { deps: 'closesAt' } });
  const closes = useController({ control, name: 'closesAt', rules: { validate } });

  return (
    <Section card title={t('ownerTools.editor.pricing')}>
      <FormField
        control={control}
        name="basePrice"
        label={t(`ownerTools.editor.price.${priceUnit}`)}
        inputMode="decimal"
        suffix={CURRENCY[language]}
        parse={UNIT_FIELDS.basePrice}
      />
      <Field
        hideLabel
        label={t('units.openingHours')}
        hint={t(`ownerTools.editor.hoursHint.${priceUnit}`)}
        error={closes.fieldState.error?.message}
      >
        <View className="flex-row gap-3">
          {[opens.field, closes.field].map(({ name, value, onChange }) => (
            <Select
              key={name}
              label={t(`units.${name}.${priceUnit}`)}
              options={HOURS}
              value={value}
              onChange={onChange}
              className="flex-1"
            />
          ))}
        </View>
      </Field>
    </Section>
  );
}
