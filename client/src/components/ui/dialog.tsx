import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '../../lib/cn';
import { useWide } from '../../lib/use-wide';
import { IconButton } from './button';
import { KeyboardClearance } from './keyboard-clearance';
import { OfflineNotice } from './notice';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

export interface DialogProps extends PropsWithChildren {
  /** Leave it out where the dialog is mounted only while it shows. */
  open?: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** A sheet at the bottom of a phone, and a centred box on a wide screen. */
export function Dialog({
  open = true,
  title,
  onClose,
  footer,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  if (!open) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardClearance bottomInset={insets.bottom}>
          <View
            className={cn(
              'flex-1 items-center bg-black/50',
              wide ? 'justify-center pb-6' : 'justify-end',
            )}
            style={{ paddingTop: insets.top + 24 }}
          >
            <View
              className={cn(
                'z-10 w-full max-w-lg shrink overflow-hidden bg-card',
                wide ? 'rounded-2xl' : 'rounded-t-2xl',
              )}
              style={{ paddingBottom: wide ? 0 : insets.bottom }}
            >
              <View className="flex-row items-center gap-2 py-2 pe-2 ps-4">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
              </View>
              <OfflineNotice />
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-4 pb-4 pt-1"
              >
                {children}
              </ScrollView>
              {!!footer && <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>}
            </View>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          </View>
        </KeyboardClearance>
      </ThemeScope>
    </Modal>
  );
}
