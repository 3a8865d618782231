import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { textDirection } from '../../i18n/text-direction';
import { useDirection } from '../../i18n/use-language';
import { cn } from '../../lib/cn';
import { useTheme } from '../../lib/use-theme';
import { CONTROL_FRAME, Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';

// Android ignores `writingDirection`, and orders groups of digits by the layout's direction.
const UNMIRRORED = Platform.select({ android: { direction: 'ltr' } as const });

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** A unit such as "SAR", or a button, at the end of the box. */
  suffix?: ReactNode;
  /** For a phone, IBAN or reference, whose groups must keep their order in Arabic. */
  leftToRight?: boolean;
  inputClassName?: string;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  className,
  icon,
  suffix,
  leftToRight,
  inputClassName,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const layout = useDirection();
  const [focused, setFocused] = useState(false);
  const side = textDirection(input.value ?? '') ?? layout;

  return (
    <Field {...{ label, hideLabel, optional, hint, error, className }}>
      <View
        className={cn(CONTROL_FRAME, focused && 'border-link', error && 'border-danger')}
        style={
          focused && { boxShadow: `0 0 0 3px ${theme[error ? 'danger-tint' : 'primary-tint']}` }
        }
      >
        {icon && <Icon as={icon} size={18} color="quiet" className="ms-3" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={theme.quiet}
          cursorColor={theme.link}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // A long text grows its box: iOS does not lift one that scrolls above the keyboard.
          scrollEnabled={!input.multiline}
          // The size comes without a line height, which pushes a one-line input off centre on iOS.
          className={cn(
            'min-w-0 flex-1 self-stretch px-3 py-2 font-normal text-[16px] text-foreground web:outline-none',
            input.multiline && 'min-h-28 web:[field-sizing:content]',
            inputClassName,
          )}
          style={[
            {
              textAlign: side === 'rtl' ? 'right' : 'left',
              writingDirection: leftToRight ? 'ltr' : side,
            },
            leftToRight && UNMIRRORED,
            style,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {typeof suffix === 'string' ? (
          <Text variant="label" className="px-3">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}
