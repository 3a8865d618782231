import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { keepOrder } from '../../i18n/keep-order';
import { textDirection } from '../../i18n/text-direction';
import { useDirection } from '../../i18n/use-language';
import { cn } from '../../lib/cn';

// Phones have no `start` or `end` for text. They swap left and right in a mirrored layout instead.
const SIDES =
  Platform.OS === 'web'
    ? { start: 'text-start', end: 'text-end' }
    : { start: 'text-left', end: 'text-right' };

const textClasses = cva('font-normal text-foreground', {
  variants: {
    variant: {
      title: 'text-2xl font-bold',
      heading: 'text-lg font-bold',
      strong: 'text-base font-semibold',
      body: 'text-base',
      small: 'text-sm',
      label: 'text-sm text-quiet',
      caption: 'text-xs text-quiet',
    },
    align: { ...SIDES, center: 'text-center' },
  },
  defaultVariants: { variant: 'body', align: 'start' },
});

export type TextProps = NativeTextProps & VariantProps<typeof textClasses>;

export function Text({ variant, align, className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(textClasses({ variant, align }), className)}
      style={[{ writingDirection: useDirection() }, style]}
      {...props}
    />
  );
}

/** What a person wrote, in the direction of its own script. */
export function UserText({
  children,
  style,
  ...props
}: TextProps & { children: string }): ReactElement {
  const layout = useDirection();
  const own = textDirection(children) ?? layout;
  // A browser finds the start from the text's direction, a phone from the layout's.
  const align = own === layout || Platform.OS === 'web' ? 'start' : 'end';
  return (
    <Text align={align} style={[{ writingDirection: own }, style]} {...props}>
      {keepOrder(children)}
    </Text>
  );
}
