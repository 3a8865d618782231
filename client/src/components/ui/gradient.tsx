import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDirection } from '../../i18n/use-language';
import { cn } from '../../lib/cn';
import { useTheme } from '../../lib/use-theme';

/** The primary-to-secondary wash. Text on it is `text-inverse`. */
export function Gradient({ className, children, ...props }: ViewProps): ReactElement {
  const { primary, secondary } = useTheme();
  const startX = useDirection() === 'rtl' ? 1 : 0;
  return (
    <View className={cn('overflow-hidden bg-primary', className)} {...props}>
      <LinearGradient
        colors={[primary, secondary]}
        start={{ x: startX, y: 0 }}
        end={{ x: 1 - startX, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
