import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CasePane } from '../../components/desk/case/case-pane';
import { IconButton } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useWide } from '../../lib/use-wide';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';

export function CaseScreen({ navigation, route }: ScreenProps<'Case'>): ReactElement {
  const { t } = useTranslation();
  const wide = useWide();
  const go = useGo();
  const { top } = useSafeAreaInsets();

  function moveOn(threadId: string | undefined): void {
    if (threadId && !wide) navigation.setParams({ threadId });
    else go('Queue', { threadId });
  }

  return (
    <Screen
      title={t('desk.case.title')}
      scroll={false}
      width="full"
      header={<View className="bg-card" style={{ height: top }} />}
    >
      <CasePane
        threadId={route.params.threadId}
        back={
          <IconButton
            icon={ArrowLeft}
            mirrored
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        }
        onMoveOn={moveOn}
      />
    </Screen>
  );
}
