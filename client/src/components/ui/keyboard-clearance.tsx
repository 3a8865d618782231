import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';

interface KeyboardClearanceProps extends PropsWithChildren {
  /** Room that the content leaves for the home bar, which the keyboard may cover. */
  bottomInset?: number;
}

/** Android draws edge to edge and no longer resizes the window, so it needs padding as iOS does. */
export function KeyboardClearance({
  bottomInset = 0,
  children,
}: KeyboardClearanceProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
