import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_600SemiBold } from '@expo-google-fonts/cairo/600SemiBold';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashGuard } from './components/ui/crash-guard';
import { ThemeScope } from './components/ui/theme-scope';
import { ToastHost } from './components/ui/toast-host';
import { useDirection, useLanguage } from './i18n/use-language';
import { page } from './lib/page';
import { RoleNavigator } from './navigation/role-navigator';
import { ProfileScreen } from './screens/auth/profile-screen';
import { SignInScreen } from './screens/auth/sign-in-screen';
import { useUser } from './store/hooks';
import { useRecovery } from './store/offline/use-recovery';
import { persistor, store } from './store/store';

void SplashScreen.preventAutoHideAsync();

function Entrance(): ReactElement {
  const user = useUser();
  if (!user) return <SignInScreen />;
  if (!user.role || !user.name) return <ProfileScreen />;
  return <RoleNavigator key={user.id} role={user.role} />;
}

function Shell(): ReactElement {
  const language = useLanguage();
  const direction = useDirection();
  const dark = useUser()?.role === 'agent';
  useRecovery();
  useEffect(() => page.describe(language, direction, dark), [language, direction, dark]);
  useEffect(() => void SplashScreen.hide(), []);

  return (
    <ThemeScope>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <ToastHost>
        <CrashGuard>
          <Entrance />
        </CrashGuard>
      </ToastHost>
    </ThemeScope>
  );
}

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ Cairo_400Regular, Cairo_600SemiBold, Cairo_700Bold });
  // A browser redraws text when its font comes, so there the first calls need not wait for it.
  if (Platform.OS !== 'web' && !fontsLoaded && !fontError) return null;

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <SafeAreaProvider>
          <Shell />
        </SafeAreaProvider>
      </PersistGate>
    </Provider>
  );
}
