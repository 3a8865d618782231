import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { devicePush } from '../../lib/device-push';
import { useGo } from '../../navigation/use-go';
import { useServerConfigQuery } from '../../store/account/endpoints';
import { useOnline } from '../../store/hooks';
import { useRegisterPushMutation } from '../../store/notifications/endpoints';

/** Asks for permission only where the server can reach devices. Badges work either way. */
export function useDevicePush(): void {
  const { t } = useTranslation();
  const go = useGo();
  const online = useOnline();
  const offered = useServerConfigQuery().data?.devicePush;
  const [register] = useRegisterPushMutation();
  const channelName = t('common.places.Notifications');

  useEffect(() => {
    if (!offered || !online) return;
    return devicePush.watchToken(channelName, (token) => void register({ token }));
  }, [offered, online, channelName, register]);

  // A push holds only a title and a body, so it opens the list, where its link is.
  const openList = useEffectEvent(() => go('Notifications'));
  useEffect(() => devicePush.watchTaps(() => openList()), []);
}
