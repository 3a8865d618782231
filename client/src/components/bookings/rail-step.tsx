import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../config/branding';
import { cn } from '../../lib/cn';
import { useTheme } from '../../lib/use-theme';

interface RailStepProps extends PropsWithChildren {
  color: ColorToken;
  last: boolean;
}

/** A dot on a line that runs down to the next step. Goes in a View whose role is `list`. */
export function RailStep({ color, last, children }: RailStepProps): ReactElement {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center gap-1 pt-1.5">
        <View className="h-3 w-3 rounded-full" style={{ backgroundColor: useTheme()[color] }} />
        {!last && <View className="w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={cn('flex-1', !last && 'pb-3')}>{children}</View>
    </View>
  );
}
