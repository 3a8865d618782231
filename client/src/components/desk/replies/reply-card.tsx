import { LANGUAGES } from '@chalet/core/language';
import type { SavedReply } from '@chalet/core/wire/desk';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { useDeleteReplyMutation } from '../../../store/desk/saved-replies';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Text, UserText } from '../../ui/text';
import { ReplyEditor } from './reply-editor';

export function ReplyCard({ reply }: { reply: SavedReply }): ReactElement {
  const { t } = useTranslation();
  const title = reply.title[useLanguage()];
  const [dialog, setDialog] = useState<'edit' | 'delete' | null>(null);
  const [deleteReply, deleting] = useDeleteReplyMutation();
  const close = (): void => setDialog(null);

  return (
    <Card role="group" aria-label={title} className="gap-2 pt-2">
      <View className="-me-2 flex-row items-center">
        <Text className="flex-1 font-bold">{title}</Text>
        <IconButton
          icon={Pencil}
          variant="ghost"
          label={t('common.edit')}
          onPress={() => setDialog('edit')}
        />
        <IconButton icon={Trash} label={t('common.delete')} onPress={() => setDialog('delete')} />
      </View>
      {LANGUAGES.map((language) => (
        <UserText key={language} variant="label" className="rounded-lg bg-page px-3 py-2">
          {reply.text[language]}
        </UserText>
      ))}
      {dialog === 'edit' && <ReplyEditor reply={reply} onClose={close} />}
      <ConfirmDialog
        destructive
        open={dialog === 'delete' && !deleting.isSuccess}
        title={t('desk.replies.deleteQuestion')}
        text={t('desk.replies.deleteHint')}
        confirmLabel={t('common.delete')}
        loading={deleting.isLoading}
        error={deleting.error}
        onConfirm={() => deleteReply(reply.id)}
        onClose={close}
      />
    </Card>
  );
}
