import type { Notification } from '@chalet/core/wire/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { bodyOf } from './body';
import { NOTIFICATION_LOOKS } from './looks';

interface NotificationCardProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { target, title, readAt, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_LOOKS[target.kind];

  return (
    <Card onPress={onPress} className="flex-row">
      <IconTile icon={icon} tone={readAt ? 'neutral' : tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          {!readAt && <Pill tone="primary" label={t('account.notifications.new')} />}
        </View>
        <Text variant="label">{bodyOf(notification)}</Text>
        <Text variant="caption">{format.ago(createdAt)}</Text>
      </View>
    </Card>
  );
}
