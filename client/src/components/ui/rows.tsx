import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Icon, IconTile } from './icon';
import { CountBadge } from './pill';
import { Text } from './text';
import type { Tone } from './tones';
import { Touchable } from './touchable';

interface CaptionedProps {
  label: string;
  hint?: string;
}

/** The words of a row: a label, with a quieter line under it. */
export function Captioned({ label, hint }: CaptionedProps): ReactElement {
  return (
    <View className="flex-1">
      <Text className={cn(hint && 'font-semibold')}>{label}</Text>
      {!!hint && <Text variant="label">{hint}</Text>}
    </View>
  );
}

interface ValueRowProps {
  label: string;
  /** Text, or an element such as `Money`. */
  value: ReactNode;
  /** Bold, under a rule. */
  total?: boolean;
}

export function ValueRow({ label, value, total }: ValueRowProps): ReactElement {
  return (
    <View
      className={cn(
        'flex-row items-center justify-between gap-4',
        total && 'border-t border-border pt-3',
      )}
    >
      <Text variant={total ? 'body' : 'label'} className={cn('shrink', total && 'font-bold')}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        <View className="max-w-[70%]">{value}</View>
      ) : (
        <Text
          variant={total ? 'heading' : 'small'}
          align="end"
          className={cn('max-w-[70%]', !total && 'font-semibold')}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

/** A quiet fact behind a small icon, such as a city or a date. */
export function Fact({ icon, label }: { icon: LucideIcon; label: string }): ReactElement {
  return (
    <View className="shrink flex-row gap-1.5">
      <Icon as={icon} size={15} color="quiet" className="mt-1" />
      <Text variant="label" className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface LinkRowProps extends CaptionedProps {
  icon: LucideIcon;
  tone?: Tone;
  count?: number;
  onPress: () => void;
}

/** A menu row that leads somewhere. */
export function LinkRow({ icon, tone, count, onPress, ...words }: LinkRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="min-h-12 flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <Captioned {...words} />
      <CountBadge count={count} />
      <Icon as={ChevronRight} size={18} color="quiet" mirrored />
    </Touchable>
  );
}
