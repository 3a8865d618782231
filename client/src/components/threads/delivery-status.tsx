import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useAppDispatch, useAppSelector, useUser } from '../../store/hooks';
import { deliver } from '../../store/threads/delivery';
import { leftOutbox, type Outgoing } from '../../store/threads/outbox';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import type { Row } from './rows';

function NotSent({ outgoing }: { outgoing: Outgoing }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // It waits below every newer message, so whoever tries again has seen them.
  const retry = (): unknown => dispatch(deliver({ ...outgoing, lastSeenId: undefined }));
  return (
    <View className="shrink items-end gap-1">
      <View role="alert">
        <Text variant="caption" align="end" className="font-bold text-danger">
          {t('support.delivery.failed')}
        </Text>
        {!!outgoing.problem && (
          <Text variant="caption" align="end">
            {outgoing.problem}
          </Text>
        )}
      </View>
      <View className="flex-row gap-2">
        <Button
          small
          variant="plain"
          label={t('common.delete')}
          onPress={() => dispatch(leftOutbox([outgoing]))}
        />
        <Button
          small
          needsConnection
          variant="outline"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={retry}
        />
      </View>
    </View>
  );
}

/** The line under a bubble: its time, and for one's own message how far it has got. */
export function DeliveryStatus({
  message,
  outgoing,
}: Pick<Row, 'message' | 'outgoing'>): ReactElement {
  const { t } = useTranslation();
  const time = useFormat().time(message.createdAt);
  const own = useUser()?.id === message.senderId;
  const failed = useAppSelector(
    ({ outbox }) => outgoing && !outbox.sending.includes(outgoing.clientId),
  );
  if (outgoing && failed) return <NotSent outgoing={outgoing} />;

  return (
    <View className="flex-row items-center gap-1 px-1">
      {!outgoing && <Text variant="caption">{time}</Text>}
      {own && <Icon as={outgoing ? Clock : Check} size={13} color="quiet" />}
      {own && (
        <Text variant="caption">{t(`support.delivery.${outgoing ? 'sending' : 'sent'}`)}</Text>
      )}
    </View>
  );
}
