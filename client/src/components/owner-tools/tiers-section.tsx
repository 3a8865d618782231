import { UNIT_FIELDS, UNIT_LIMITS } from '@chalet/core/input/unit';
import { orderTiers } from '@chalet/core/units/tiers';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Button, IconButton } from '../ui/button';
import { Divider, Section } from '../ui/card';
import { FieldError } from '../ui/field';
import { FormField } from '../ui/form';
import { Text } from '../ui/text';
import { CancelTiers } from '../units/cancel-tiers';
import { readTiers, type UnitFormProps } from './unit-form';

export function TiersSection({ form: { control, trigger } }: UnitFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'cancelTiers',
    rules: { validate: (typed) => orderTiers(readTiers(typed)).ok },
  });
  const { isSubmitted } = useFormState({ control });
  const tiers = orderTiers(readTiers(useWatch({ control, name: 'cancelTiers' })));

  return (
    <Section card title={t('units.tiers.title')}>
      {fields.map(({ id }, index) => (
        <View
          key={id}
          role="group"
          aria-label={t('ownerTools.editor.tier', { number: index + 1 })}
          className="flex-row gap-2"
        >
          {(['hoursBefore', 'refundPercent'] as const).map((part) => (
            <FormField
              key={part}
              control={control}
              name={`cancelTiers.${index}.${part}`}
              label={t(`ownerTools.editor.${part}`)}
              inputMode="numeric"
              suffix={part === 'refundPercent' && '%'}
              parse={UNIT_FIELDS[part]}
              onChangeText={() => isSubmitted && trigger('cancelTiers')}
              className="flex-1"
            />
          ))}
          <IconButton
            icon={X}
            label={t('ownerTools.editor.removeTier')}
            onPress={() => remove(index)}
            className="-me-2 mt-8"
          />
        </View>
      ))}
      {fields.length < UNIT_LIMITS.cancelTiers && (
        <Button
          small
          variant="tinted"
          icon={Plus}
          label={t('ownerTools.editor.addTier')}
          onPress={() => append({ hoursBefore: '', refundPercent: '' })}
          className="self-start"
        />
      )}
      <Divider />
      {tiers.ok ? (
        <>
          <Text variant="caption">{t('ownerTools.editor.tiersPreview')}</Text>
          <CancelTiers tiers={tiers.value} />
        </>
      ) : (
        <FieldError message={tiers.problem[language]} />
      )}
    </Section>
  );
}
