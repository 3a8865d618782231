import type { Role } from '@chalet/core/wire/accounts';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { THEMES } from '../config/branding';
import { useDirection } from '../i18n/use-language';
import { useWide } from '../lib/use-wide';
import { useRole } from '../store/hooks';
import { linkingFor } from './linking';
import { SCREENS } from './screens';
import { SessionTasks } from './session-tasks';
import { SideBar } from './side-bar';
import { SITE_MAP } from './site-map';
import { TabBar } from './tab-bar';
import { navigationRef } from './use-go';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function navigationTheme(role: Role): Theme {
  const { primary, page, card, foreground, border, danger } = THEMES[role];
  return {
    ...DefaultTheme,
    dark: role === 'agent',
    colors: { primary, card, border, background: page, text: foreground, notification: danger },
  };
}

function RoleTabs(): ReactElement {
  const wide = useWide();
  return (
    <Tab.Navigator
      // A browser's Back retraces every step; Android's leads home and then out.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !wide && <TabBar selectedIndex={state.index} />}
    >
      {SITE_MAP[useRole()].tabs.map((name) => (
        <Tab.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}

const RoleStack = memo(function RoleStack(): ReactElement {
  const { more, inner } = SITE_MAP[useRole()];
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RoleTabs} />
      {[...more, ...inner].map((name) => (
        <Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
      ))}
    </Stack.Navigator>
  );
});

function currentTrail(): string[] {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return routes.map(({ name, state }) => state?.routes[state.index ?? 0]?.name ?? name);
}

export function RoleNavigator({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  const wide = useWide();
  const [trail, setTrail] = useState<string[]>([]);
  const setup = useMemo(
    () => ({ linking: linkingFor(role), theme: navigationTheme(role) }),
    [role],
  );
  const followTrail = (): void => setTrail(currentTrail());

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={useDirection()}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
      onReady={followTrail}
      onStateChange={followTrail}
      {...setup}
    >
      <View className="flex-1 flex-row bg-page">
        {wide && <SideBar trail={trail} />}
        <View role="main" className="flex-1">
          <RoleStack />
        </View>
      </View>
      {trail.length > 0 && <SessionTasks />}
    </NavigationContainer>
  );
}
