import { parseOptionalText } from '@chalet/core/input/text';
import { isolate } from '@chalet/core/language';
import { LIMITS } from '@chalet/core/limits';
import { likelyOutcome } from '@chalet/core/tickets/outcome';
import { OUTCOMES, type Outcome, type Thread } from '@chalet/core/wire/threads';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { failureOf } from '../../../lib/failure';
import { useResolveTicketMutation } from '../../../store/desk/endpoints';
import { useAppDispatch } from '../../../store/hooks';
import { MOVED_ON, sendMessage } from '../../../store/threads/delivery';
import { useConversationQuery } from '../../../store/threads/endpoints';
import { useReply } from '../../../store/threads/use-reply';
import { Button } from '../../ui/button';
import { ChipChoice } from '../../ui/chip';
import { Dialog } from '../../ui/dialog';
import { FailureNotice, Notice } from '../../ui/notice';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toast';
import { useTakeNext } from '../queue/use-take-next';
import { useShortcuts } from '../shortcuts/use-shortcuts';

type Afterwards = 'stay' | 'next';

interface ResolveDialogProps {
  ticket: Thread;
  hasUndecidedReceipt: boolean;
  onMoveOn: (nextId: string | undefined) => void;
  onClose: () => void;
}

/** Its closing message is the reply's own draft, so an agent can answer and resolve in one act. */
export function ResolveDialog({
  ticket,
  hasUndecidedReceipt,
  onMoveOn,
  onClose,
}: ResolveDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const reply = useReply(ticket.id, 'requester');
  const conversation = useConversationQuery(ticket.id);
  const [resolveTicket, { error: failure }] = useResolveTicketMutation();
  const [takeNext] = useTakeNext();
  const [chosen, setChosen] = useState<Outcome>();
  const [busy, setBusy] = useState<Afterwards | null>(null);
  // What arrives behind the open dialog has not been read.
  const [lastSeenId] = useState(reply.lastSeenId);

  const steps = conversation.data?.messages.flatMap(({ step }) => step ?? []) ?? [];
  const outcome = chosen ?? likelyOutcome(steps);
  const message = parseOptionalText(reply.text, LIMITS.messageLength);

  async function resolve(afterwards: Afterwards): Promise<void> {
    if (busy || !message.ok) return;
    setBusy(afterwards);
    const { error } = await resolveTicket({
      threadId: ticket.id,
      outcome,
      lastSeenId,
      text: message.value || undefined,
    });
    if (error && failureOf(error).code !== MOVED_ON) return setBusy(null);
    if (error) {
      reply.hold();
      toast.error(t('desk.resolve.held'));
    } else {
      reply.clear();
      if (reply.photoUrl)
        void dispatch(sendMessage({ threadId: ticket.id, photoUrl: reply.photoUrl }));
      if (afterwards === 'next') onMoveOn(await takeNext());
    }
    onClose();
  }

  useShortcuts({ submit: () => resolve('next') }, 'dialog');

  const buttons = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        needsConnection
        variant="outline"
        label={t('desk.resolve.action')}
        loading={busy === 'stay'}
        onPress={() => resolve('stay')}
        className="grow"
      />
      <Button
        needsConnection
        label={t('desk.resolve.andNext')}
        loading={busy === 'next'}
        onPress={() => resolve('next')}
        className="grow"
      />
    </View>
  );

  return (
    <Dialog title={t('desk.resolve.title')} onClose={onClose} footer={buttons}>
      {hasUndecidedReceipt && <Notice tone="warning" text={t('desk.resolve.undecided')} />}
      <ChipChoice
        label={t('desk.resolve.outcome')}
        options={OUTCOMES.map((value) => ({ value, label: t(`support.outcomes.${value}`) }))}
        value={outcome}
        onChange={setChosen}
      />
      <TextField
        multiline
        optional
        label={t('desk.resolve.message')}
        value={reply.text}
        onChangeText={reply.setText}
        hint={t('desk.composer.readers.requester', {
          name: isolate(ticket.customerName ?? t('common.deletedAccount')),
        })}
        error={message.ok ? undefined : message.problem[language]}
      />
      <FailureNotice error={failure} />
    </Dialog>
  );
}
