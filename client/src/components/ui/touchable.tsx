import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { cn } from '../../lib/cn';

/** React Native Web lets the space bar press only buttons, not a checkbox, switch or tab. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Anything that can be tapped: a button unless told otherwise, which dims while pressed. */
export function Touchable({ role = 'button', className, ...props }: PressableProps): ReactElement {
  const keys = Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace };
  return (
    <Pressable role={role} className={cn('active:opacity-70', className)} {...keys} {...props} />
  );
}
