import { toHalalas } from '@chalet/core/money';
import type { CaseFile } from '@chalet/core/wire/desk';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CreditDialog } from '../settle/credit-dialog';
import { ResolveDialog } from '../settle/resolve-dialog';
import { useShortcuts } from '../shortcuts/use-shortcuts';
import { useAssigneeName } from '../use-assignee-name';
import { ActionTile } from './action-tile';
import { AssignDialog } from './assign-dialog';

interface CaseActionsProps {
  file: CaseFile;
  onMoveOn: (nextId: string | undefined) => void;
}

export function CaseActions({ file, onMoveOn }: CaseActionsProps): ReactElement {
  const { t } = useTranslation();
  const { thread, booking, creditable } = file;
  const name = useAssigneeName(thread);
  const [dialog, setDialog] = useState<'assign' | 'credit' | 'resolve' | null>(null);
  const close = (): void => setDialog(null);

  const assign = (): void => setDialog('assign');
  const credit =
    creditable && toHalalas(creditable.total) > 0 ? () => setDialog('credit') : undefined;
  const resolve = thread.status === 'open' ? () => setDialog('resolve') : undefined;
  useShortcuts({ assign, credit, resolve });

  return (
    <>
      <ActionTile
        icon={UserRound}
        label={name}
        aria-label={t('desk.assign.button', { name })}
        onPress={assign}
      />
      {booking && <ActionTile icon={Wallet} label={t('desk.credit.action')} onPress={credit} />}
      <ActionTile icon={CircleCheck} label={t('desk.resolve.action')} onPress={resolve} />
      {dialog === 'assign' && <AssignDialog ticket={thread} onClose={close} />}
      {dialog === 'credit' && booking && creditable && (
        <CreditDialog file={file} booking={booking} creditable={creditable} onClose={close} />
      )}
      {dialog === 'resolve' && (
        <ResolveDialog
          ticket={thread}
          hasUndecidedReceipt={Boolean(file.booking?.actions.includes('confirm'))}
          onMoveOn={onMoveOn}
          onClose={close}
        />
      )}
    </>
  );
}
