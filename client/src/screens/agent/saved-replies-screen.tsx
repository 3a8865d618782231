import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReplyCard } from '../../components/desk/replies/reply-card';
import { ReplyEditor } from '../../components/desk/replies/reply-editor';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { EmptyState, QueryState } from '../../components/ui/states';
import { useSavedRepliesQuery } from '../../store/desk/saved-replies';

export function SavedRepliesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSavedRepliesQuery();
  const [adding, setAdding] = useState(false);

  return (
    <Screen
      title={t('common.places.SavedReplies')}
      onRefresh={query.refetch}
      footer={<Button icon={Plus} label={t('desk.replies.add')} onPress={() => setAdding(true)} />}
    >
      <QueryState query={query}>
        {(replies) =>
          replies.length > 0 ? (
            replies.map((reply) => <ReplyCard key={reply.id} reply={reply} />)
          ) : (
            <EmptyState
              icon={MessageSquareText}
              title={t('desk.replies.empty')}
              text={t('desk.replies.emptyHint')}
            />
          )
        }
      </QueryState>
      {adding && <ReplyEditor onClose={() => setAdding(false)} />}
    </Screen>
  );
}
