import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { FieldError } from './field';
import { Icon, IconTile } from './icon';
import { Captioned } from './rows';
import { Touchable } from './touchable';

interface Described {
  label: string;
  hint?: string;
  disabled?: boolean;
}

interface ToggleProps extends Described {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({
  label,
  hint,
  checked,
  onChange,
  disabled,
  error,
}: ToggleProps & { error?: string }): ReactElement {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        className={cn('min-h-11 flex-row items-center gap-3', disabled && 'opacity-40')}
      >
        <View
          className={cn(
            'h-6 w-6 items-center justify-center rounded-md border-2 border-quiet bg-card',
            error && 'border-danger',
            checked && 'border-primary bg-primary',
          )}
        >
          {checked && <Icon as={Check} size={16} color="inverse" />}
        </View>
        <Captioned label={label} hint={hint} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

/** The whole row is the switch, so it is one large target and mirrors with the language. */
export function Switch({
  label,
  hint,
  icon,
  checked,
  onChange,
  disabled,
}: ToggleProps & { icon?: LucideIcon }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={cn('min-h-12 flex-row items-center gap-3', disabled && 'opacity-40')}
    >
      {icon && <IconTile icon={icon} />}
      <Captioned label={label} hint={hint} />
      <View
        className={cn(
          'w-12 rounded-full p-0.5',
          checked ? 'items-end bg-primary' : 'items-start bg-outline',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-inverse" />
      </View>
    </Touchable>
  );
}

interface RadioOptionProps extends Described {
  icon?: LucideIcon;
  selected: boolean;
  onPress: () => void;
}

/** Goes, with its rivals, in a View whose role is `radiogroup`. */
export function RadioOption({
  label,
  hint,
  icon,
  selected,
  onPress,
  disabled,
}: RadioOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        'min-h-12 flex-row items-center gap-3 rounded-lg border px-3 py-2',
        selected ? 'border-primary bg-primary-tint' : 'border-outline bg-card',
        disabled && 'opacity-40',
      )}
    >
      {icon && <Icon as={icon} size={22} color={selected ? 'link' : 'quiet'} />}
      <Captioned label={label} hint={hint} />
      <View
        className={cn(
          'h-5 w-5 rounded-full',
          selected ? 'border-[6px] border-primary bg-inverse' : 'border-2 border-quiet',
        )}
      />
    </Touchable>
  );
}
