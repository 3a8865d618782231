import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Card } from './card';
import { IconTile } from './icon';
import { Text } from './text';
import type { Tone } from './tones';

interface FigureCardProps {
  icon: LucideIcon;
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?: () => void;
  className?: string;
}

/** Several in a wrapping row share its width. */
export function FigureCard({
  icon,
  label,
  value,
  tone,
  onPress,
  className,
}: FigureCardProps): ReactElement {
  return (
    <Card onPress={onPress} className={cn('grow basis-36', className)}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text className="text-xl font-bold">{value}</Text>
        <Text variant="label">{label}</Text>
      </View>
    </Card>
  );
}
