import { parseText } from '@chalet/core/input/text';
import { LIMITS } from '@chalet/core/limits';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormError, FormField } from '../ui/form';

interface NameFieldProps {
  control: Control<{ name: string }>;
  onSubmit: () => unknown;
}

export function NameField({ control, onSubmit }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="name"
        parse={(typed) => parseText(typed, LIMITS.nameLength)}
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
      <FormError control={control} />
    </>
  );
}
