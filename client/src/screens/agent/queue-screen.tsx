import type { QueueView } from '@chalet/core/wire/desk';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CasePane } from '../../components/desk/case/case-pane';
import { QueueList } from '../../components/desk/queue/queue-list';
import { TakeNextButton } from '../../components/desk/queue/take-next-button';
import { ViewTabs } from '../../components/desk/queue/view-tabs';
import { ShortcutsButton } from '../../components/desk/shortcuts/shortcuts-button';
import { NotificationBell } from '../../components/notifications/bell';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { Text } from '../../components/ui/text';
import { useWide } from '../../lib/use-wide';
import type { ScreenProps } from '../../navigation/routes';

export function QueueScreen({ navigation, route }: ScreenProps<'Queue'>): ReactElement {
  const { t } = useTranslation();
  const wide = useWide();
  const { top } = useSafeAreaInsets();
  const [view, setView] = useState<QueueView>('needs_reply');
  const [sought, setSought] = useState('');
  const openId = route.params?.threadId;

  const open = useCallback(
    (threadId: string | undefined) => {
      if (threadId && !wide) navigation.navigate('Case', { threadId });
      else navigation.setParams({ threadId });
    },
    [navigation, wide],
  );

  function show(chosen: QueueView): void {
    setView(chosen);
    setSought('');
  }

  const tabs = (
    <ViewTabs
      view={sought.trim() ? null : view}
      onChange={show}
      className="lg:self-end lg:w-[440px] lg:border-b-0"
    />
  );
  const list = (
    <QueueList view={view} sought={sought} onSeek={setSought} openId={openId} onOpen={open} />
  );
  const takeNext = (
    <TakeNextButton small={wide} variant={wide && openId ? 'tinted' : 'primary'} onTaken={open} />
  );
  const frame = { title: t('common.places.Queue'), scroll: false, width: 'full' } as const;

  if (!wide) {
    return (
      <Screen {...frame} actions={<NotificationBell />} toolbar={tabs} footer={takeNext}>
        {list}
      </Screen>
    );
  }

  const header = (
    <View className="border-b border-border bg-card" style={{ paddingTop: top }}>
      <View className="h-14 flex-row items-center gap-1 pe-3 ps-4">
        <Text role="heading" className="me-4 text-xl font-bold">
          {frame.title}
        </Text>
        {tabs}
        <View className="flex-1" />
        {Platform.OS === 'web' && <ShortcutsButton />}
        {takeNext}
      </View>
    </View>
  );

  return (
    <Screen {...frame} header={header} contentClassName="flex-row">
      <View className="w-72 2xl:w-96">{list}</View>
      <View className="w-px bg-border" />
      {openId ? (
        <CasePane threadId={openId} onMoveOn={open} />
      ) : (
        <View className="flex-1">
          <EmptyState
            icon={MessagesSquare}
            title={t('desk.queue.pick')}
            text={t('desk.queue.pickHint')}
          />
        </View>
      )}
    </Screen>
  );
}
