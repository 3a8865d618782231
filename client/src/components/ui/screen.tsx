import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {
  use,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '../../lib/cn';
import { useAppNavigation } from '../../navigation/routes';
import { useOnReturn } from '../../navigation/use-on-return';
import { IconButton } from './button';
import { KeyboardClearance } from './keyboard-clearance';
import { OfflineNotice } from './notice';
import { Text } from './text';
import { usePullToRefresh } from './use-pull-to-refresh';

const WIDTHS = { narrow: 'max-w-3xl', wide: 'max-w-6xl', full: '' };

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Takes the title bar's place, and must itself keep clear of the status bar. */
  header?: ReactNode;
  /** Pinned under the title bar: tabs, or a search box. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the main action and any total. */
  footer?: ReactNode;
  /** Off for content that scrolls by itself, such as a `PagedList`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Called on a pull, and on coming back to the screen. */
  onRefresh?: () => unknown;
  /** How far the content may spread on a wide screen. */
  width?: keyof typeof WIDTHS;
  contentClassName?: string;
}

export function Screen({
  title,
  subtitle,
  actions,
  header,
  toolbar,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  width = 'narrow',
  contentClassName,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const column = cn('w-full self-center', WIDTHS[width]);

  useOnReturn(onRefresh);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const titleBar = (
    <View
      className={cn(
        column,
        'min-h-14 flex-row items-center gap-1 py-1 pe-2',
        isTab ? 'ps-4' : 'ps-1',
      )}
      style={{ marginTop: insets.top }}
    >
      {!isTab && (
        <IconButton
          icon={ArrowLeft}
          mirrored
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1">
        <Text role="heading" numberOfLines={1} variant="heading" className={cn(isTab && 'text-xl')}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" numberOfLines={1} className="-mt-1">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );

  return (
    <View className="flex-1 bg-page">
      <KeyboardClearance bottomInset={bottomInset}>
        <View className={cn(!header && 'border-b border-border bg-card')}>
          {header ?? titleBar}
          {!!toolbar && <View className={cn(column, '-mb-px')}>{toolbar}</View>}
        </View>
        <OfflineNotice />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            contentContainerClassName={cn(column, 'grow gap-4 p-4', contentClassName)}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={cn(column, 'flex-1', contentClassName)}>{children}</View>
        )}
        <View
          className={cn(!!footer && 'border-t border-border bg-card')}
          style={{ paddingBottom: bottomInset }}
        >
          {!!footer && <View className={cn(column, 'gap-2 px-4 py-3')}>{footer}</View>}
        </View>
      </KeyboardClearance>
    </View>
  );
}
