import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { cn } from '../../../lib/cn';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useFactsBeside } from './use-facts-beside';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  'aria-label'?: string;
  /** Without it, the button is disabled. */
  onPress: (() => void) | undefined;
}

/** A button of the case's tool bar. Where room is short, its words go under its icon. */
export function ActionTile({ icon, label, ...press }: ActionTileProps): ReactElement {
  const disabled = !press.onPress;
  if (useFactsBeside())
    return (
      <Button
        small
        variant="outline"
        icon={icon}
        label={label}
        className="max-w-40"
        disabled={disabled}
        {...press}
      />
    );
  return (
    <Touchable
      aria-label={label}
      className={cn('min-h-12 flex-1 items-center justify-center px-1', disabled && 'opacity-40')}
      disabled={disabled}
      {...press}
    >
      <Icon as={icon} color="link" />
      <Text numberOfLines={1} align="center" className="text-xs font-semibold">
        {label}
      </Text>
    </Touchable>
  );
}
