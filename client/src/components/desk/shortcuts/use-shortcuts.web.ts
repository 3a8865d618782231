import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { shortcutFor, type ShortcutHandlers, type ShortcutScope } from './keys';

export function useShortcuts(handlers: ShortcutHandlers, scope: ShortcutScope = 'screen'): void {
  const screenIsShown = useIsFocused();

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const activeScope = document.querySelector('[aria-modal="true"]') ? 'dialog' : 'screen';
    if (scope !== activeScope || event.altKey || event.repeat || event.defaultPrevented) return;

    const control = event.ctrlKey || event.metaKey;
    const shortcut = shortcutFor({ code: event.code, shift: event.shiftKey, control });
    const field = document.querySelector<HTMLElement>('input:focus, textarea:focus');
    if (shortcut === 'leaveField') field?.blur();

    const handler = shortcut && handlers[shortcut];
    if (!handler || (field && !control)) return;
    event.preventDefault();
    // Otherwise Enter would also press whichever button has the focus.
    event.stopPropagation();
    handler();
  });

  useEffect(() => {
    if (!screenIsShown) return;
    // Text fields stop key events from bubbling, so they are caught on the way down.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [screenIsShown]);
}
