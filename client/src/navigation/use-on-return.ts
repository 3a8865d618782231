import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from './routes';

/** Runs each time someone comes back to this screen, which stayed mounted while they were away. */
export function useOnReturn(callback: (() => unknown) | undefined): void {
  const navigation = useAppNavigation();
  const onReturn = useEffectEvent(() => callback?.());

  useEffect(() => {
    let wasAway = false;
    const listeners = [
      navigation.addListener('blur', () => (wasAway = true)),
      navigation.addListener('focus', () => wasAway && onReturn()),
    ];
    return () => listeners.forEach((stop) => stop());
  }, [navigation]);
}
