import type { Thread } from '@chalet/core/wire/threads';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../store/hooks';

/** "You", a colleague's name, or "Unassigned". */
export function useAssigneeName(ticket: Thread): string {
  const { t } = useTranslation();
  const me = useUser();
  if (!ticket.assigneeId) return t('desk.queue.unassigned');
  if (ticket.assigneeId === me?.id) return t('desk.queue.you');
  return ticket.assigneeName ?? t('common.deletedAccount');
}
