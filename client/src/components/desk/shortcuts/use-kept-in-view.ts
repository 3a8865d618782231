import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** Scrolls to a row that the keyboard has moved to. On the web, a View is its DOM element. */
export function useKeptInView(current: boolean): RefObject<(View & Element) | null> {
  const row = useRef<View & Element>(null);
  useEffect(() => {
    if (current && Platform.OS === 'web') row.current?.scrollIntoView({ block: 'nearest' });
  }, [current]);
  return row;
}
