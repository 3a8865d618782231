import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether a phone's keyboard is covering part of the screen. Never in a browser. */
export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
