import type { Thread } from '@chalet/core/wire/threads';
import { useTranslation } from 'react-i18next';
import { useSide } from './use-side';

/** The name of whoever is at the other end of an inquiry. */
export function useOtherParty(inquiry: Thread | undefined): string {
  const { t } = useTranslation();
  const side = useSide(inquiry);
  if (!inquiry) return t('support.inquiry.title');
  return (
    (side === 'requester' ? inquiry.ownerName : inquiry.customerName) ?? t('common.deletedAccount')
  );
}
