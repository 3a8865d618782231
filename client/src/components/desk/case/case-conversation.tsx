import type { CaseFile } from '@chalet/core/wire/desk';
import { AUDIENCES, type Audience, type Message } from '@chalet/core/wire/threads';
import Forward from 'lucide-react-native/icons/forward';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReply } from '../../../store/threads/use-reply';
import { Conversation } from '../../threads/conversation';
import { Button } from '../../ui/button';
import { CaseComposer, type Writing } from './case-composer';

interface ForwardButtonProps {
  threadId: string;
  photoUrl: string;
  onWriteTo: (audience: Audience) => void;
}

/** Attaches the photo to the draft for the owner, so that a question can go with it. */
function ForwardButton({ threadId, photoUrl, onWriteTo }: ForwardButtonProps): ReactElement {
  const { t } = useTranslation();
  const toOwner = useReply(threadId, 'owner');

  function forward(): void {
    toOwner.setPhoto(photoUrl);
    onWriteTo('owner');
  }

  return (
    <Button
      small
      mirrored
      variant="ghost"
      icon={Forward}
      label={t('desk.case.forward')}
      onPress={forward}
    />
  );
}

export function CaseConversation({ file }: { file: CaseFile }): ReactElement {
  const [writing, setWriting] = useState<Writing>({ audience: 'requester' });
  const writeTo = useCallback((audience: Audience) => setWriting({ audience, asked: true }), []);
  const canAskOwner = file.booking !== null && file.requester.role === 'customer';

  const renderActions = useCallback(
    ({ threadId, photoUrl, audience }: Message) =>
      photoUrl !== null &&
      audience !== 'owner' && (
        <ForwardButton threadId={threadId} photoUrl={photoUrl} onWriteTo={writeTo} />
      ),
    [writeTo],
  );

  return (
    <>
      <Conversation thread={file.thread} renderActions={canAskOwner ? renderActions : undefined} />
      <CaseComposer
        file={file}
        audiences={AUDIENCES.filter((audience) => canAskOwner || audience !== 'owner')}
        writing={writing}
        onWriteTo={writeTo}
      />
    </>
  );
}
