import { parseText } from '@chalet/core/input/text';
import { isolate } from '@chalet/core/language';
import { LIMITS } from '@chalet/core/limits';
import { fillSavedReply } from '@chalet/core/tickets/saved-reply';
import type { FollowUp } from '@chalet/core/wire/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../../navigation/use-go';
import { useDraftForm } from '../../../store/drafts/use-draft-form';
import { useCreateThreadMutation } from '../../../store/threads/endpoints';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { FormError, FormField, submitter } from '../../ui/form';

export function ReachOutDialog({
  review,
  onClose,
}: {
  review: FollowUp;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const [createThread] = useCreateThreadMutation();
  const blanks = { name: review.authorName, unit: review.unitName, reference: null };
  const opening = fillSavedReply(t('desk.followUps.opening', { lng: review.language }), blanks);
  const { form, drop } = useDraftForm(`follow-up:${review.id}`, { text: opening });

  const submit = submitter(form, async ({ text }) => {
    const ticket = await createThread({
      kind: 'ticket',
      bookingId: review.bookingId,
      text,
    }).unwrap();
    drop();
    onClose();
    go('Case', { threadId: ticket.id });
  });

  return (
    <ConfirmDialog
      title={t('desk.followUps.openTitle', {
        name: isolate(review.authorName ?? t('common.deletedAccount')),
      })}
      confirmLabel={t('common.send')}
      loading={form.formState.isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField
        multiline
        control={form.control}
        name="text"
        label={t('support.message')}
        parse={(typed) => parseText(typed, LIMITS.messageLength)}
        inputClassName="min-h-40"
      />
      <FormError control={form.control} />
    </ConfirmDialog>
  );
}
