import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';
import { cn } from '../../lib/cn';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends Omit<PressableProps, 'children' | 'role'> {
  label: string;
  icon?: LucideIcon;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({
  label,
  icon,
  selected = false,
  role = 'checkbox',
  className,
  ...props
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      className={cn(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-1',
        selected ? 'border-primary bg-primary-tint' : 'border-outline bg-card',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {icon && <Icon as={icon} size={16} color={selected ? 'link' : 'quiet'} />}
      <Text variant="small" className={cn('shrink', selected && 'font-bold text-link')}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few, all in view. */
export function ChipChoice<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
