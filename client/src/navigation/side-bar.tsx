import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../components/ui/card';
import { Icon } from '../components/ui/icon';
import { Logo } from '../components/ui/logo';
import { CountBadge } from '../components/ui/pill';
import { Text } from '../components/ui/text';
import { Touchable } from '../components/ui/touchable';
import { cn } from '../lib/cn';
import { useRole, useUser } from '../store/hooks';
import { PLACE_ICONS, type Place } from './place-icons';
import { placeOf, SITE_MAP } from './site-map';
import { navigationRef, useGo } from './use-go';
import { usePlaceCounts } from './use-place-counts';

/** `trail` names the open tab and then each screen stacked on it. */
export function SideBar({ trail }: { trail: string[] }): ReactElement {
  const { t } = useTranslation();
  const role = useRole();
  const { tabs, more } = SITE_MAP[role];
  const user = useUser();
  const go = useGo();
  const counts = usePlaceCounts();
  const insets = useSafeAreaInsets();
  const current = placeOf(role, trail.at(-1));

  function open(place: Place): void {
    if (trail.length > 1) navigationRef.dispatch(StackActions.popToTop());
    go(place);
  }

  function item(place: Place): ReactElement {
    const selected = place === current;
    return (
      <Touchable
        key={place}
        role="tab"
        aria-selected={selected}
        onPress={() => open(place)}
        className={cn(
          'min-h-11 flex-row items-center gap-3 rounded-lg px-3',
          selected ? 'bg-primary' : 'hover:bg-muted',
        )}
      >
        <Icon as={PLACE_ICONS[place]} color={selected ? 'inverse' : 'quiet'} />
        <Text variant="small" className={cn('flex-1 font-semibold', selected && 'text-inverse')}>
          {t(`common.places.${place}`)}
        </Text>
        <CountBadge count={counts[place]} />
      </Touchable>
    );
  }

  return (
    <View role="navigation" className="w-64 flex-row bg-card">
      <ScrollView style={{ marginTop: insets.top }} contentContainerClassName="gap-3 p-3">
        <View className="flex-row items-center gap-3 p-1">
          <Logo size={40} />
          <View className="flex-1">
            <Text className="font-bold">{t('common.appName')}</Text>
            <Text variant="caption" numberOfLines={1}>
              {user?.name}
            </Text>
          </View>
        </View>
        <View role="tablist" className="gap-1">
          {tabs.map(item)}
          <Divider className="my-2" />
          {more.map(item)}
        </View>
      </ScrollView>
      <View className="w-px bg-border" />
    </View>
  );
}
