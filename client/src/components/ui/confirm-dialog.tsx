import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Dialog, type DialogProps } from './dialog';
import { FailureNotice } from './notice';
import { Text } from './text';

export interface ConfirmDialogProps extends Omit<DialogProps, 'footer'> {
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Off for an act that stays on the phone. */
  needsConnection?: boolean;
  /** Why the last try failed. */
  error?: unknown;
}

export function ConfirmDialog({
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  loading,
  disabled,
  needsConnection = true,
  error,
  children,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        onPress={dialog.onClose}
        className="grow"
      />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onConfirm()}
        className="max-w-full grow"
        {...{ loading, disabled, needsConnection }}
      />
    </View>
  );
  return (
    <Dialog footer={buttons} {...dialog}>
      {!!text && <Text>{text}</Text>}
      {children}
      <FailureNotice error={error} />
    </Dialog>
  );
}
