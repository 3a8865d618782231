interface KeyPress {
  /** The key's place on the keyboard, which is the same in the Arabic and English layouts. */
  code: string;
  shift?: boolean;
  /** Ctrl, or ⌘ on a Mac. */
  control?: boolean;
}

export const SHORTCUTS = {
  takeNext: { code: 'KeyN', cap: 'N' },
  next: { code: 'KeyJ', cap: 'J' },
  previous: { code: 'KeyK', cap: 'K' },
  nextView: { code: 'KeyV', cap: 'V' },
  search: { code: 'Slash', cap: '/' },
  requester: { code: 'KeyR', cap: 'R' },
  owner: { code: 'KeyO', cap: 'O' },
  internal: { code: 'KeyI', cap: 'I' },
  savedReplies: { code: 'KeyS', cap: 'S' },
  submit: { code: 'Enter', control: true, cap: 'Ctrl + Enter' },
  credit: { code: 'KeyC', cap: 'C' },
  resolve: { code: 'KeyE', cap: 'E' },
  assign: { code: 'KeyA', cap: 'A' },
  leaveField: { code: 'Escape', cap: 'Esc' },
  help: { code: 'Slash', shift: true, cap: 'Shift + /' },
} satisfies Record<string, KeyPress & { cap: string }>;

type Shortcut = keyof typeof SHORTCUTS;
export type ShortcutHandlers = Partial<Record<Shortcut, () => void>>;
/** While a dialog is open, only its own shortcuts work. */
export type ShortcutScope = 'screen' | 'dialog';

export const SHORTCUT_NAMES = Object.keys(SHORTCUTS) as Shortcut[];

export function shortcutFor(pressed: KeyPress): Shortcut | undefined {
  const code = pressed.code === 'NumpadEnter' ? 'Enter' : pressed.code;
  return SHORTCUT_NAMES.find((name) => {
    const key: KeyPress = SHORTCUTS[name];
    return key.code === code && !key.shift === !pressed.shift && !key.control === !pressed.control;
  });
}
