import { parseText } from '@chalet/core/input/text';
import { LIMITS } from '@chalet/core/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog';
import { FormError, FormField, submitter } from './form';

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm' | 'loading' | 'error'> {
  placeholder?: string;
  /** The dialog closes when this resolves, and shows the failure when it rejects. */
  onConfirm: (reason: string) => Promise<unknown>;
}

/** Asks why, before something is rejected, sent back or cancelled. */
export function ReasonDialog({
  placeholder,
  onConfirm,
  children,
  ...dialog
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const submit = submitter(form, async ({ reason }) => {
    await onConfirm(reason);
    form.reset();
    dialog.onClose();
  });
  return (
    <ConfirmDialog destructive loading={form.formState.isSubmitting} onConfirm={submit} {...dialog}>
      {children}
      <FormField
        multiline
        control={form.control}
        name="reason"
        label={t('common.reason')}
        placeholder={placeholder}
        parse={(typed) => parseText(typed, LIMITS.reasonLength)}
      />
      <FormError control={form.control} />
    </ConfirmDialog>
  );
}
