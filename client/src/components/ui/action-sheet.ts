import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

export interface SheetAction {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
}

export interface SheetContent {
  title: string;
  warning?: string;
  actions: SheetAction[];
}

/** Offers a few actions, and closes as one is chosen. */
export interface ActionSheet {
  show(content: SheetContent): void;
  /** The caller draws it. */
  dialog: ReactElement | null;
}
