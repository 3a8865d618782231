import type { Notification } from '@chalet/core/wire/notifications';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { navigationRef } from '../../navigation/use-go';
import { api } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import {
  useLatestNotificationQuery,
  useReadNotificationsMutation,
} from '../../store/notifications/endpoints';
import { toast } from '../ui/toast';
import { dismissToast } from '../ui/toast-host';
import { bodyOf } from './body';
import { NOTIFICATION_LOOKS } from './looks';
import { useOpenNotification } from './use-open-notification';

/** Shows a notification as it arrives. One about the record in view counts as read instead. */
export function useNotificationBanner(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const open = useOpenNotification();
  const { data: latest } = useLatestNotificationQuery();
  const [markRead] = useReadNotificationsMutation();
  const previous = useRef(latest);

  const announce = useEffectEvent((notification: Notification) => {
    const { id, target, title } = notification;
    if (target.kind === 'unit') dispatch(api.util.invalidateTags(['Unit']));
    const screen = navigationRef.getCurrentRoute();
    if (screen?.name === 'Notifications') return;
    if (Object.values(screen?.params ?? {}).includes(target.id))
      return void markRead({ ids: [id] });
    const action = { label: t('common.open'), onPress: (): void => open(notification) };
    toast.show({ ...NOTIFICATION_LOOKS[target.kind], title, text: bodyOf(notification), action });
  });

  useEffect(() => {
    const arrived = previous.current !== undefined && latest?.id !== previous.current?.id;
    previous.current = latest;
    if (arrived && latest && !latest.readAt) announce(latest);
  }, [latest]);

  // A banner must not outlast the session it belongs to.
  useEffect(() => () => dismissToast(), []);
}
