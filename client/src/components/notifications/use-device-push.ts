import { TARGET_KINDS } from '@chalet/core/wire/notifications';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { devicePush } from '../../lib/device-push';
import { useGo } from '../../navigation/use-go';
import { useServerConfigQuery } from '../../store/account/endpoints';
import { useOnline, useRole } from '../../store/hooks';
import { useRegisterPushMutation } from '../../store/notifications/endpoints';
import { destinationOf } from './destination';

/** Asks for permission only where the server can reach devices. Badges work either way. */
export function useDevicePush(): void {
  const { t } = useTranslation();
  const go = useGo();
  const role = useRole();
  const online = useOnline();
  const offered = useServerConfigQuery().data?.devicePush;
  const [register] = useRegisterPushMutation();
  const channelName = t('common.places.Notifications');

  useEffect(() => {
    if (!offered || !online) return;
    return devicePush.watchToken(channelName, (token) => void register({ token }));
  }, [offered, online, channelName, register]);

  // An operator's sender may leave the target out. The list then has the link.
  const open = useEffectEvent((data: Record<string, unknown>) => {
    const kind = TARGET_KINDS.find((known) => known === data.kind);
    const place = kind && typeof data.id === 'string' && destinationOf({ kind, id: data.id }, role);
    if (place) go(place.name, place.params);
    else go('Notifications');
  });
  useEffect(() => devicePush.watchTaps((data) => open(data)), []);
}
