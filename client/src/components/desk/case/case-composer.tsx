import { isolate } from '@chalet/core/language';
import type { CaseFile } from '@chalet/core/wire/desk';
import type { Audience } from '@chalet/core/wire/threads';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { cn } from '../../../lib/cn';
import { useReply } from '../../../store/threads/use-reply';
import { Composer } from '../../threads/composer';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { ReplyPicker } from '../replies/reply-picker';
import { useShortcuts } from '../shortcuts/use-shortcuts';
import { AUDIENCE_LOOKS } from './audience-looks';
import { AudienceTab } from './audience-tab';

export interface Writing {
  audience: Audience;
  /** Set when the agent asked to write, so that the box takes the cursor. */
  asked?: boolean;
}

interface CaseComposerProps {
  file: CaseFile;
  audiences: Audience[];
  writing: Writing;
  onWriteTo: (audience: Audience) => void;
}

export function CaseComposer({
  file,
  audiences,
  writing,
  onWriteTo,
}: CaseComposerProps): ReactElement {
  const { t } = useTranslation();
  const { thread, requester, booking } = file;
  const { audience } = writing;
  const reply = useReply(thread.id, audience);
  const box = useRef<TextInput>(null);
  const [picking, setPicking] = useState(false);

  useShortcuts({ savedReplies: () => setPicking(true) });
  useEffect(() => {
    if (writing.asked) box.current?.focus();
  }, [writing]);

  function insert(text: string): void {
    reply.setText(reply.text ? `${reply.text}\n${text}` : text);
    setPicking(false);
    onWriteTo(audience);
  }

  const look = AUDIENCE_LOOKS[audience];
  const reader = audience === 'owner' ? booking?.owner : requester;

  return (
    <View className={cn('border-t border-border', look.fill)}>
      <View role="tablist" aria-label={t('desk.composer.audience')} className="-mt-px flex-row">
        {audiences.map((each) => (
          <AudienceTab
            key={each}
            threadId={thread.id}
            audience={each}
            selected={each === audience}
            onPress={() => onWriteTo(each)}
          />
        ))}
      </View>
      <Text variant="caption" className={cn('-mt-1 px-3 pb-1 font-semibold', look.text)}>
        {t(`desk.composer.readers.${audience}`, {
          name: isolate(reader?.name ?? t('common.deletedAccount')),
        })}
      </Text>
      <Composer
        key={audience}
        reply={reply}
        inputRef={box}
        className="px-3 pb-2"
        label={t(`desk.composer.field.${audience}`)}
        placeholder={t(
          `desk.composer.placeholder.${audience === 'requester' ? requester.language : audience}`,
        )}
        sendLabel={t(`desk.composer.send.${audience}`)}
        tools={
          <IconButton
            variant="tinted"
            icon={MessageSquareText}
            label={t('desk.replies.insert')}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && <ReplyPicker file={file} onPick={insert} onClose={() => setPicking(false)} />}
    </View>
  );
}
