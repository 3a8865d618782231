import type { ShortcutHandlers, ShortcutScope } from './keys';

/** Only the web has shortcuts: a phone app is not told of key presses. */
export function useShortcuts(_handlers: ShortcutHandlers, _scope?: ShortcutScope): void {}
