import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../config/branding';
import { useDirection } from '../../i18n/use-language';
import { cn } from '../../lib/cn';
import { useTheme } from '../../lib/use-theme';
import { TONES, type Tone } from './tones';

interface IconProps {
  as: LucideIcon;
  size?: number;
  color?: ColorToken;
  filled?: boolean;
  /** For what points along the line, such as an arrow: it turns round in Arabic. */
  mirrored?: boolean;
  className?: string;
}

export const Icon = memo(function Icon({
  as: Glyph,
  size = 20,
  color = 'foreground',
  filled,
  mirrored,
  className,
}: IconProps): ReactElement {
  const ink = useTheme()[color];
  const flipped = useDirection() === 'rtl' && mirrored;
  return (
    <View aria-hidden className={className} style={flipped && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
});

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

/** An icon in a tinted square. */
export function IconTile({ icon, tone = 'primary', large }: IconTileProps): ReactElement {
  const shape = large ? 'h-16 w-16 rounded-2xl' : 'h-10 w-10 rounded-lg';
  return (
    <View className={cn('items-center justify-center', shape, TONES[tone].fill)}>
      <Icon as={icon} size={large ? 30 : 20} color={TONES[tone].ink} />
    </View>
  );
}
