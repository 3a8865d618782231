import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useGo } from '../../navigation/use-go';
import { usePlaceCounts } from '../../navigation/use-place-counts';
import { IconButton, type IconButtonProps } from '../ui/button';

export function NotificationBell({ variant }: Pick<IconButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const count = usePlaceCounts().Notifications;
  const label = count
    ? t('account.notifications.bell', { count })
    : t('common.places.Notifications');
  return (
    <IconButton
      icon={PLACE_ICONS.Notifications}
      label={label}
      count={count}
      variant={variant}
      onPress={() => go('Notifications')}
    />
  );
}
