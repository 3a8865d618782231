import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '../../components/notifications/notification-card';
import { useOpenNotification } from '../../components/notifications/use-open-notification';
import { IconButton } from '../../components/ui/button';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { toast } from '../../components/ui/toast';
import { PLACE_ICONS } from '../../navigation/place-icons';
import {
  useBadgesQuery,
  useNotificationsInfiniteQuery,
  useReadNotificationsMutation,
} from '../../store/notifications/endpoints';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const notifications = useNotificationsInfiniteQuery();
  const anyUnread = Boolean(useBadgesQuery().data?.notifications);
  const [markRead, { isLoading }] = useReadNotificationsMutation();
  const open = useOpenNotification();

  const readAll = (
    <IconButton
      needsConnection
      icon={CheckCheck}
      variant="ghost"
      label={t('account.notifications.readAll')}
      loading={isLoading}
      onPress={() => markRead({}).unwrap().catch(toast.failure)}
    />
  );

  return (
    <Screen title={t('common.places.Notifications')} actions={anyUnread && readAll} scroll={false}>
      <PagedList
        query={notifications}
        renderItem={(item) => <NotificationCard notification={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon={PLACE_ICONS.Notifications}
            title={t('account.notifications.emptyTitle')}
            text={t('account.notifications.emptyText')}
          />
        }
      />
    </Screen>
  );
}
