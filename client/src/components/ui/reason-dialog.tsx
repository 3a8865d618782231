import type { ReactElement } from 'react';
import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog';
import { useReasonForm } from './use-reason-form';

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm' | 'loading' | 'error'> {
  placeholder?: string;
  /** The dialog closes when this resolves, and shows the failure when it rejects. */
  onConfirm: (reason: string) => Promise<unknown>;
}

/** Asks why, before something is rejected or cancelled. */
export function ReasonDialog({
  placeholder,
  onConfirm,
  children,
  ...dialog
}: ReasonDialogProps): ReactElement {
  const { field, submit, isSubmitting } = useReasonForm(placeholder, async (reason) => {
    await onConfirm(reason);
    dialog.onClose();
  });
  return (
    <ConfirmDialog destructive loading={isSubmitting} onConfirm={submit} {...dialog}>
      {children}
      {field}
    </ConfirmDialog>
  );
}
