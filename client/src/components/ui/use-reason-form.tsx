import { parseText } from '@chalet/core/input/text';
import { LIMITS } from '@chalet/core/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormError, FormField, submitter } from './form';

interface ReasonForm {
  field: ReactElement;
  submit: () => Promise<void>;
  isSubmitting: boolean;
}

export function useReasonForm(
  placeholder: string | undefined,
  save: (reason: string) => Promise<void>,
): ReasonForm {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  return {
    isSubmitting: form.formState.isSubmitting,
    submit: submitter(form, async ({ reason }) => {
      await save(reason);
      form.reset();
    }),
    field: (
      <>
        <FormField
          multiline
          control={form.control}
          name="reason"
          label={t('common.reason')}
          placeholder={placeholder}
          parse={(typed) => parseText(typed, LIMITS.reasonLength)}
        />
        <FormError control={form.control} />
      </>
    ),
  };
}
