import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from '../../lib/cn';
import { Text } from './text';
import { Touchable } from './touchable';

interface TabsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** Underlined tabs, which scroll sideways when they do not fit. */
export function Tabs<Value>({
  options,
  value,
  onChange,
  className,
}: TabsProps<Value>): ReactElement {
  return (
    <View role="tablist" className={cn('border-b border-border', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              className={cn(
                'min-h-12 max-w-52 grow flex-row items-center justify-center gap-1.5 border-b-2 px-2',
                selected ? 'border-link' : 'border-transparent',
              )}
            >
              <Text variant="label" className={cn('font-semibold', selected && 'text-link')}>
                {option.label}
              </Text>
              {!!option.count && (
                <View
                  className={cn(
                    'min-w-5 rounded-full px-1',
                    selected ? 'bg-primary-tint' : 'bg-muted',
                  )}
                >
                  <Text
                    variant="caption"
                    align="center"
                    className={cn('font-semibold', selected && 'text-link')}
                  >
                    {option.count}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
