import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useDirection } from '../../i18n/use-language';
import { useTheme } from '../../lib/use-theme';

function channels(hex: string): string {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
}

/** Sets colours and reading direction for the app, and again for what is drawn outside its root. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const direction = useDirection();
  const colors = useMemo(() => {
    const tokens = Object.entries(theme).map(([token, hex]) => [`--${token}`, channels(hex)]);
    return vars(Object.fromEntries(tokens));
  }, [theme]);
  // Unlike I18nManager.forceRTL, neither needs a restart.
  const mirroring = Platform.OS === 'web' ? { dir: direction } : { style: { direction } };

  return (
    <View className="flex-1" style={colors}>
      <View className="flex-1" {...mirroring}>
        {children}
      </View>
    </View>
  );
}
