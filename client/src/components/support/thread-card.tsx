import type { Thread } from '@chalet/core/wire/threads';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { cn } from '../../lib/cn';
import { useNow } from '../../lib/use-now';
import { useGo } from '../../navigation/use-go';
import { Card } from '../ui/card';
import { CountBadge } from '../ui/pill';
import { Text, UserText } from '../ui/text';

interface ThreadCardProps {
  thread: Thread;
  emblem: ReactNode;
  title: string;
  subtitle?: string;
  pill?: ReactNode;
}

/** A ticket or an inquiry in a list. */
export function ThreadCard({
  thread,
  emblem,
  title,
  subtitle,
  pill,
}: ThreadCardProps): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { id, kind, lastMessage, lastAt, unread } = thread;
  const when = useFormat().ago(lastAt, useNow());
  return (
    <Card
      onPress={() => go(kind === 'ticket' ? 'Ticket' : 'Inquiry', { threadId: id })}
      className="gap-2 p-3"
    >
      <View className="flex-row items-center gap-3">
        {emblem}
        <View className="flex-1">
          <Text numberOfLines={1} className="font-bold">
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {subtitle ?? when}
          </Text>
        </View>
        {unread > 0 && (
          <View role="img" aria-label={t('support.list.unread', { unread })}>
            <CountBadge count={unread} />
          </View>
        )}
      </View>
      {lastMessage && (
        <UserText
          variant="label"
          numberOfLines={2}
          className={cn(unread > 0 && 'font-semibold text-foreground')}
        >
          {lastMessage.text || t('photos.photo')}
        </UserText>
      )}
      {!!pill && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-border pt-2">
          {pill}
          <Text variant="caption">{when}</Text>
        </View>
      )}
    </Card>
  );
}
