import Languages from 'lucide-react-native/icons/languages';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LANGUAGE_NAMES } from '../../i18n/language-names';
import { useLanguage } from '../../i18n/use-language';
import { useAppDispatch } from '../../store/hooks';
import { languageChosen } from '../../store/session/slice';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { KeyboardClearance } from '../ui/keyboard-clearance';
import { Logo } from '../ui/logo';
import { Text } from '../ui/text';

interface AuthPageProps extends PropsWithChildren {
  title: string;
  lead: string;
}

export function AuthPage({ title, lead, children }: AuthPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const other = useLanguage() === 'ar' ? 'en' : 'ar';

  return (
    <View role="main" className="flex-1 bg-page">
      <KeyboardClearance>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerClassName="grow gap-2 px-4 pb-6 pt-2"
        >
          <Button
            small
            variant="ghost"
            icon={Languages}
            label={LANGUAGE_NAMES[other]}
            onPress={() => dispatch(languageChosen(other))}
            className="self-end"
          />
          <View className="grow items-center justify-center">
            <Card className="w-full max-w-md gap-4 p-5">
              <View className="items-center gap-1 pb-1 pt-2">
                <Logo size={64} />
                <Text role="heading" variant="title" align="center" className="mt-2">
                  {title}
                </Text>
                <Text variant="label" align="center">
                  {lead}
                </Text>
              </View>
              {children}
            </Card>
          </View>
        </ScrollView>
      </KeyboardClearance>
    </View>
  );
}
