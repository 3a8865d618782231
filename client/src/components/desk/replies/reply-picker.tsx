import { searchKey } from '@chalet/core/input/search-key';
import { fillSavedReply } from '@chalet/core/tickets/saved-reply';
import type { CaseFile, SavedReply } from '@chalet/core/wire/desk';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { useWide } from '../../../lib/use-wide';
import { useGo } from '../../../navigation/use-go';
import { useSavedRepliesQuery } from '../../../store/desk/saved-replies';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { QueryState } from '../../ui/states';
import { Text, UserText } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { Touchable } from '../../ui/touchable';

interface ReplyPickerProps {
  file: CaseFile;
  onPick: (text: string) => void;
  onClose: () => void;
}

/** Those whose title matches come before those whose text does. Either language counts. */
function matching(replies: SavedReply[], sought: string): SavedReply[] {
  const by = (part: 'title' | 'text'): SavedReply[] =>
    replies.filter((reply) =>
      searchKey(Object.values(reply[part]).join(' ')).includes(searchKey(sought)),
    );
  return [...new Set([...by('title'), ...by('text')])];
}

export function ReplyPicker({
  file: { thread, requester },
  onPick,
  onClose,
}: ReplyPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const wide = useWide();
  const go = useGo();
  const replies = useSavedRepliesQuery();
  const [sought, setSought] = useState('');
  const found = matching(replies.data ?? [], sought);
  const blanks = { name: requester.name, unit: thread.unitName, reference: thread.reference };
  const filled = (reply: SavedReply): string =>
    fillSavedReply(reply.text[requester.language], blanks);

  function manage(): void {
    onClose();
    go('SavedReplies');
  }

  return (
    <Dialog
      title={t('common.places.SavedReplies')}
      onClose={onClose}
      footer={
        <Button
          small
          variant="ghost"
          icon={Pencil}
          label={t('desk.replies.manage')}
          onPress={manage}
        />
      }
    >
      <TextField
        hideLabel
        autoFocus={wide}
        icon={Search}
        label={t('desk.replies.search')}
        placeholder={t('desk.replies.search')}
        value={sought}
        onChangeText={setSought}
        onSubmitEditing={() => found[0] && onPick(filled(found[0]))}
      />
      <QueryState query={replies}>
        {(all) => (
          <View className="gap-2">
            {found.map((reply) => (
              <Touchable
                key={reply.id}
                onPress={() => onPick(filled(reply))}
                className="rounded-lg bg-page px-3 py-2 hover:bg-primary-tint"
              >
                <Text variant="small" className="font-bold">
                  {reply.title[language]}
                </Text>
                <UserText variant="label" numberOfLines={2}>
                  {filled(reply)}
                </UserText>
              </Touchable>
            ))}
            {found.length === 0 && (
              <Text variant="label" align="center">
                {t(all.length > 0 ? 'desk.replies.noMatch' : 'desk.replies.emptyHint')}
              </Text>
            )}
          </View>
        )}
      </QueryState>
    </Dialog>
  );
}
