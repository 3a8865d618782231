import type { Notification } from '@chalet/core/wire/notifications';
import { useGo } from '../../navigation/use-go';
import { useRole } from '../../store/hooks';
import { useReadNotificationsMutation } from '../../store/notifications/endpoints';
import { destinationOf } from './destination';

export function useOpenNotification(): (notification: Notification) => void {
  const role = useRole();
  const go = useGo();
  const [markRead] = useReadNotificationsMutation();

  return ({ id, readAt, target }) => {
    if (!readAt) void markRead({ ids: [id] });
    const destination = destinationOf(target, role);
    if (destination) go(destination.name, destination.params);
  };
}
