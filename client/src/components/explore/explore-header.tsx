import { isolate } from '@chalet/core/language';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/routes';
import { useUser } from '../../store/hooks';
import { NotificationBell } from '../notifications/bell';
import { Gradient } from '../ui/gradient';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function ExploreHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = isolate(useUser()?.name ?? '');
  return (
    <Gradient style={{ paddingTop: useSafeAreaInsets().top }}>
      {useIsFocused() && <StatusBar style="light" />}
      <View className="absolute -end-12 -top-20 h-48 w-48 rounded-full bg-white/10" />
      <View className="absolute -bottom-16 end-20 h-28 w-28 rounded-full bg-white/10" />
      <View className="w-full max-w-6xl gap-3 self-center px-4 pb-4 pt-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="small" numberOfLines={1} className="text-inverse">
              {t('units.explore.greeting', { name })}
            </Text>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.2}
              className="text-inverse"
            >
              {t('units.explore.headline')}
            </Text>
          </View>
          <NotificationBell variant="overlay" />
        </View>
        <Touchable
          className="min-h-12 max-w-xl flex-row items-center gap-2.5 rounded-lg bg-card px-3"
          onPress={() => navigation.navigate('Search')}
        >
          <Icon as={Search} color="link" />
          <Text numberOfLines={1} className="flex-1 text-quiet">
            {t('units.explore.search')}
          </Text>
        </Touchable>
      </View>
    </Gradient>
  );
}
