import { toHalalas } from '@chalet/core/money';
import type { DeletionPreview } from '@chalet/core/wire/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useDeleteAccountMutation, useDeletionPreviewQuery } from '../../store/account/endpoints';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { Notice } from '../ui/notice';
import { QueryState, Skeleton } from '../ui/states';
import { Text } from '../ui/text';
import { Checkbox } from '../ui/toggles';

function useLosses(preview: DeletionPreview | undefined): string[] {
  const { t } = useTranslation();
  const format = useFormat();
  if (!preview) return [];
  const { balance, openTickets } = preview;
  return [
    toHalalas(balance) > 0 && t('account.deletion.losesBalance', { amount: format.money(balance) }),
    openTickets > 0 && t('account.deletion.losesTickets', { count: openTickets }),
  ].filter((loss) => loss !== false);
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const preview = useDeletionPreviewQuery();
  const [deleteAccount, deletion] = useDeleteAccountMutation();
  const [acceptLoss, setAcceptLoss] = useState(false);
  const losses = useLosses(preview.data);
  const allowed = preview.data?.blocked === false && (losses.length === 0 || acceptLoss);

  async function confirm(): Promise<void> {
    const { error } = await deleteAccount({ acceptLoss });
    if (error) void preview.refetch();
  }

  const consequences = (
    <>
      <Text>{t('account.deletion.explanation')}</Text>
      {losses.length > 0 && (
        <>
          <Notice tone="warning" title={t('account.deletion.loses')} text={losses.join('\n')} />
          <Checkbox
            label={t('account.deletion.acceptLoss')}
            checked={acceptLoss}
            onChange={setAcceptLoss}
          />
        </>
      )}
    </>
  );

  return (
    <ConfirmDialog
      destructive
      title={t('account.deletion.title')}
      confirmLabel={t('account.deletion.confirm')}
      disabled={!allowed}
      loading={deletion.isLoading}
      error={deletion.error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <QueryState query={preview} skeleton={<Skeleton className="h-20" />}>
        {({ blocked }) =>
          blocked ? <Notice tone="warning" text={t('account.deletion.blocked')} /> : consequences
        }
      </QueryState>
    </ConfirmDialog>
  );
}
