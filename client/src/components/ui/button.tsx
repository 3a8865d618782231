import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { cn } from '../../lib/cn';
import { useOnline } from '../../store/hooks';
import { Icon } from './icon';
import { CountBadge } from './pill';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { frame: 'bg-primary hover:bg-primary/90', text: 'text-inverse', ink: 'inverse' },
  tinted: { frame: 'bg-primary-tint', text: 'text-link', ink: 'link' },
  outline: {
    frame: 'border border-outline bg-card hover:bg-muted',
    text: 'text-foreground',
    ink: 'foreground',
  },
  danger: {
    frame: 'border border-danger hover:bg-danger-tint',
    text: 'text-danger',
    ink: 'danger',
  },
  ghost: { frame: 'hover:bg-primary-tint', text: 'text-link', ink: 'link' },
  plain: { frame: 'hover:bg-muted', text: 'text-foreground', ink: 'foreground' },
  /** Over a photo or the gradient. */
  overlay: { frame: 'bg-black/25', text: 'text-inverse', ink: 'inverse' },
} as const;

interface ActionProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** Turns the icon round in Arabic. */
  mirrored?: boolean;
  loading?: boolean;
  /** Disables it while the app is offline. */
  needsConnection?: boolean;
}

function Action({
  label,
  variant = 'primary',
  loading,
  needsConnection,
  disabled,
  className,
  ...props
}: ActionProps & PressableProps): ReactElement {
  const offline = !useOnline();
  const unavailable = Boolean(disabled || (needsConnection && offline));
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={unavailable || loading}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-lg',
        VARIANTS[variant].frame,
        unavailable && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}

export interface ButtonProps extends ActionProps {
  icon?: LucideIcon;
  small?: boolean;
}

export function Button({ icon, mirrored, small, className, ...props }: ButtonProps): ReactElement {
  const { text, ink } = VARIANTS[props.variant ?? 'primary'];
  const glyph = icon && <Icon as={icon} size={18} color={ink} mirrored={mirrored} />;
  return (
    <Action
      className={cn(small ? 'min-h-11 px-3 py-1' : 'min-h-12 px-5 py-2', className)}
      {...props}
    >
      {props.loading ? <Spinner color={ink} /> : glyph}
      <Text
        variant={small ? 'small' : 'body'}
        align="center"
        className={cn('shrink font-semibold', text)}
      >
        {props.label}
      </Text>
    </Action>
  );
}

export interface IconButtonProps extends ActionProps {
  icon: LucideIcon;
  count?: number;
}

export function IconButton({
  icon,
  mirrored,
  count,
  variant = 'plain',
  className,
  ...props
}: IconButtonProps): ReactElement {
  const { ink } = VARIANTS[variant];
  return (
    <Action variant={variant} className={cn('h-11 w-11', className)} {...props}>
      {props.loading ? (
        <Spinner color={ink} />
      ) : (
        <Icon as={icon} size={22} color={ink} mirrored={mirrored} />
      )}
      <CountBadge count={count} className="absolute -end-0.5 -top-1" />
    </Action>
  );
}
