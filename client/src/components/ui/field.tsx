import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { useAnnouncement } from '../../lib/use-announcement';
import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export const CONTROL_FRAME =
  'min-h-12 flex-row items-center rounded-lg border border-outline bg-card';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" className="text-danger">
      {message}
    </Text>
  );
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="small" className="font-semibold">
          {label}
          {optional && <Text variant="label"> ({t('common.optional')})</Text>}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

export interface PickerProps extends FieldProps {
  placeholder?: string;
  /** When given, a chosen value can be taken back. */
  onClear?: () => void;
}

interface PickerFieldProps extends PickerProps {
  icon: LucideIcon;
  shown: string | undefined;
  onPress: () => void;
}

/** Looks like a text field, and opens a sheet to choose from. */
export function PickerField({
  icon,
  shown,
  placeholder,
  onPress,
  onClear,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = shown ?? placeholder ?? t('common.choose');
  const clearable = onClear && shown !== undefined;
  return (
    <Field {...field}>
      <View className={cn(CONTROL_FRAME, field.error && 'border-danger')}>
        <Touchable
          aria-label={`${field.label}: ${text}`}
          onPress={onPress}
          className={cn('min-h-11 flex-1 flex-row items-center gap-2 ps-3', !clearable && 'pe-3')}
        >
          <Text numberOfLines={1} className={cn('flex-1', shown === undefined && 'text-quiet')}>
            {text}
          </Text>
          {!clearable && <Icon as={icon} size={18} color="quiet" />}
        </Touchable>
        {clearable && (
          <IconButton icon={X} label={`${t('common.clear')} ${field.label}`} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}
