import type { Halalas } from '@chalet/core/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../ui/button';
import { Money } from '../ui/money';
import { Text } from '../ui/text';

interface TotalBarProps extends ButtonProps {
  total: Halalas | undefined;
  caption: string;
}

/** A step's total beside its one button. */
export function TotalBar({ total, caption, ...button }: TotalBarProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <View aria-live="polite" className={total === undefined ? 'flex-1' : 'max-w-[60%]'}>
        <Text variant={total === undefined ? 'label' : 'caption'}>{caption}</Text>
        {total !== undefined && <Money amount={total} variant="heading" />}
      </View>
      <Button needsConnection className="min-w-32 shrink" {...button} />
    </View>
  );
}
