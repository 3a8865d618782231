import { isolate } from '@chalet/core/language';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { useUser } from '../../store/hooks';
import { ViewablePhoto } from '../photos/viewable-photo';
import { Icon } from '../ui/icon';
import { Text, UserText } from '../ui/text';
import { TONES } from '../ui/tones';
import { DeliveryStatus } from './delivery-status';
import type { Row } from './rows';

/** The exchanges that only an agent sees beside the requester's. */
const ASIDES = {
  internal: { ...TONES.warning, icon: Lock, label: 'support.asides.internal' },
  owner: { ...TONES.info, icon: Store, label: 'support.asides.owner' },
} as const;

type BubbleProps = PropsWithChildren<Pick<Row, 'message' | 'outgoing' | 'startsRun'>>;

export function Bubble({ message, outgoing, startsRun, children }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const reader = useUser();
  const { senderId, senderName, senderRole, audience, text, photoUrl } = message;
  const own = senderId === reader?.id;
  const atDesk = reader?.role === 'agent';
  const ourSide = own || (atDesk && senderRole === 'agent');
  const aside = atDesk && audience !== 'requester' ? ASIDES[audience] : null;
  const solid = ourSide && !aside;

  return (
    <View
      testID="message"
      className={cn(
        'max-w-[85%] gap-0.5',
        ourSide ? 'items-end self-end' : 'items-start self-start',
        startsRun ? 'pt-2.5' : 'pt-0.5',
      )}
    >
      {startsRun && !own && (
        <Text variant="caption" numberOfLines={1} className="px-1 font-semibold">
          {t(`support.senders.${senderRole ?? 'customer'}`, {
            name: isolate(senderName ?? t('common.deletedAccount')),
          })}
        </Text>
      )}
      <View
        className={cn(
          'max-w-full overflow-hidden rounded-2xl',
          aside?.fill ?? (solid ? 'bg-primary' : 'border border-border bg-card'),
        )}
      >
        {aside && (
          <View
            className={cn('flex-row items-center gap-1 px-3.5 pt-2', photoUrl ? 'pb-2' : '-mb-1.5')}
          >
            <Icon as={aside.icon} size={13} color={aside.ink} />
            <Text variant="caption" className={cn('shrink font-bold', aside.text)}>
              {t(aside.label)}
            </Text>
          </View>
        )}
        {!!photoUrl && (
          <ViewablePhoto
            thumbnail
            url={photoUrl}
            label={t('support.openPhoto')}
            className="h-44 min-w-56"
          />
        )}
        {!!text && (
          <UserText selectable className={cn('px-3.5 py-2', solid && 'text-inverse')}>
            {text}
          </UserText>
        )}
      </View>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
        <DeliveryStatus message={message} outgoing={outgoing} />
        {children}
      </View>
    </View>
  );
}
