import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../lib/use-theme';

/** A `refreshControl` that spins for a pull, and not for a refresh in the background. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { link, card } = useTheme();
  const [pulled, setPulled] = useState(false);
  // A browser has no such gesture, and its stand-in control would apply the list's style twice.
  if (!refresh || Platform.OS === 'web') return undefined;

  const pull = (): void => {
    setPulled(true);
    void Promise.resolve(refresh()).finally(() => setPulled(false));
  };

  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={pull}
      tintColor={link}
      colors={[link]}
      progressBackgroundColor={card}
    />
  );
}
