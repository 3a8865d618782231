import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import type { ChoiceProps } from '../ui/chip';
import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** One choice among tiles, three to a row: large targets for someone upset and in a hurry. */
export function TileChoice<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={selected}
              onPress={() => onChange(option.value)}
              className={cn(
                'grow basis-[30%] items-center gap-1 rounded-lg border px-0.5 pb-1.5 pt-2.5',
                selected ? 'border-primary bg-primary-tint' : 'border-outline bg-card',
                field.error && 'border-danger',
              )}
            >
              {option.icon && (
                <Icon as={option.icon} size={22} color={selected ? 'link' : 'quiet'} />
              )}
              <Text
                variant="caption"
                align="center"
                className={cn('font-semibold', selected ? 'text-link' : 'text-foreground')}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
