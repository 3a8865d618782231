import type { Audience } from '@chalet/core/wire/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../../lib/cn';
import { useReply } from '../../../store/threads/use-reply';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useShortcuts } from '../shortcuts/use-shortcuts';
import { AUDIENCE_LOOKS } from './audience-looks';

interface AudienceTabProps {
  threadId: string;
  audience: Audience;
  selected: boolean;
  onPress: () => void;
}

export function AudienceTab({
  threadId,
  audience,
  selected,
  onPress,
}: AudienceTabProps): ReactElement {
  const { t } = useTranslation();
  const draft = useReply(threadId, audience);
  const draftWaits = !selected && Boolean(draft.text || draft.photoUrl);
  const look = AUDIENCE_LOOKS[audience];
  const tab = t(`desk.composer.tabs.${audience}`);
  useShortcuts({ [audience]: onPress });

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={draftWaits ? t('desk.composer.hasDraft', { tab }) : tab}
      onPress={onPress}
      className={cn(
        'min-h-11 shrink flex-row items-center gap-1.5 border-t-2 px-3',
        selected ? look.line : 'border-transparent',
      )}
    >
      <Icon as={look.icon} size={16} color={selected ? look.ink : 'quiet'} />
      <Text
        variant="label"
        numberOfLines={1}
        className={cn('shrink font-semibold', selected && look.text)}
      >
        {tab}
      </Text>
      {draftWaits && <View className="h-1.5 w-1.5 rounded-full bg-accent" />}
    </Touchable>
  );
}
