import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read it out. Android and browsers do that for `aria-live`, which iOS ignores. */
export function announce(...parts: (string | undefined)[]): void {
  const words = parts.filter(Boolean).join('. ');
  if (words && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
}

export function useAnnouncement(words: string | undefined): void {
  useEffect(() => announce(words), [words]);
}
