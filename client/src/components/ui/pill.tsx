import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Pill({ label, tone = 'neutral', icon, className }: PillProps): ReactElement {
  const { fill, text, ink } = TONES[tone];
  // The outer row keeps the pill from stretching, in a column and in a row alike.
  return (
    <View className={cn('max-w-full flex-row items-center', className)}>
      <View className={cn('shrink flex-row items-center gap-1 rounded-full px-2.5 py-0.5', fill)}>
        {icon && <Icon as={icon} size={13} color={ink} />}
        <Text variant="caption" className={cn('shrink font-semibold', text)}>
          {label}
        </Text>
      </View>
    </View>
  );
}

interface CountBadgeProps {
  count: number | undefined;
  className?: string;
}

/** How many things wait or are unread. Draws nothing for none. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (!count) return null;
  return (
    <View className={cn('min-w-5 rounded-full bg-danger px-1', className)}>
      <Text
        variant="caption"
        align="center"
        maxFontSizeMultiplier={1.2}
        className="font-bold text-card"
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
