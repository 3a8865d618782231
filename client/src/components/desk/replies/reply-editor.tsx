import { LANGUAGES } from '@chalet/core/language';
import type { SavedReply, SavedReplyRequest } from '@chalet/core/wire/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSaveReplyMutation } from '../../../store/desk/saved-replies';
import { useDraftForm } from '../../../store/drafts/use-draft-form';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { FormError, submitter } from '../../ui/form';
import { Text } from '../../ui/text';
import { WordingFields } from './wording-fields';

const BLANK: SavedReplyRequest = { title: { ar: '', en: '' }, text: { ar: '', en: '' } };

export function ReplyEditor({
  reply,
  onClose,
}: {
  reply?: SavedReply;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [saveReply] = useSaveReplyMutation();
  const saved = reply ? { title: reply.title, text: reply.text } : BLANK;
  const { form, drop } = useDraftForm(`saved-reply:${reply?.id ?? 'new'}`, saved);

  function finish(): void {
    drop();
    onClose();
  }

  const save = submitter(form, async ({ title, text }) => {
    await saveReply({ id: reply?.id, title, text }).unwrap();
    finish();
  });

  const buttons = (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        label={t('desk.replies.discard')}
        onPress={finish}
        className="grow"
      />
      <Button
        needsConnection
        label={t('common.save')}
        loading={form.formState.isSubmitting}
        onPress={save}
        className="grow"
      />
    </View>
  );

  return (
    <Dialog
      title={t(reply ? 'desk.replies.edit' : 'desk.replies.add')}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          {buttons}
        </>
      }
    >
      <Text variant="label">{t('desk.replies.blanksHint')}</Text>
      {LANGUAGES.map((language) => (
        <WordingFields key={language} form={form} language={language} />
      ))}
    </Dialog>
  );
}
