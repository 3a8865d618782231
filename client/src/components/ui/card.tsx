import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW } from '../../config/branding';
import { cn } from '../../lib/cn';
import { Text } from './text';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ className, style, onPress, ...props }: CardProps): ReactElement {
  const look = {
    className: cn('gap-3 rounded-xl border border-border bg-card p-4', className),
    style: [{ boxShadow: CARD_SHADOW }, style],
  };
  return onPress ? (
    <Touchable onPress={onPress} {...look} {...props} />
  ) : (
    <View {...look} {...props} />
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Sits at the end of the heading's line. */
  action?: ReactNode;
  /** Puts the heading and the content on a card. */
  card?: boolean;
  className?: string;
}

export function Section({ title, action, card, className, children }: SectionProps): ReactElement {
  const Frame = card ? Card : View;
  return (
    <Frame className={cn('gap-3', className)}>
      <View className="flex-row items-center justify-between gap-3">
        <Text
          role="heading"
          aria-level={2}
          variant={card ? 'body' : 'heading'}
          className="shrink font-bold"
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Frame>
  );
}

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={cn('h-px bg-border', className)} />;
}
