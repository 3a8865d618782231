import type { Approval } from '@chalet/core/wire/units';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApproveUnitMutation, useSendUnitBackMutation } from '../../store/units/managing';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { FailureNotice, Notice } from '../ui/notice';
import { toast } from '../ui/toast';
import { useReasonForm } from '../ui/use-reason-form';
import { Submission } from './submission';

interface ApprovalDialogProps {
  approval: Approval;
  /** False once a colleague has decided it, or its owner has taken it back. */
  isWaiting: boolean;
  onClose: () => void;
}

/** The reason is asked in this same dialog: iOS cannot close two stacked ones at once. */
export function ApprovalDialog({
  approval,
  isWaiting,
  onClose,
}: ApprovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const [approveUnit, { isLoading, error }] = useApproveUnitMutation();
  const [sendUnitBack] = useSendUnitBackMutation();
  const [askingWhy, setAskingWhy] = useState(false);
  const why = useReasonForm(t('ownerTools.approvals.reasonExample'), async (reason) => {
    await sendUnitBack({ id: approval.id, reason }).unwrap();
    onClose();
    toast.success(t('ownerTools.approvals.sentBack'));
  });

  async function approve(): Promise<void> {
    if ((await approveUnit(approval.id)).error) return;
    onClose();
    toast.success(t('ownerTools.approvals.approved'));
  }

  const buttons = (
    <>
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap gap-2">
        {askingWhy && (
          <Button
            variant="outline"
            label={t('common.back')}
            onPress={() => setAskingWhy(false)}
            className="grow"
          />
        )}
        <Button
          needsConnection
          variant="danger"
          label={t('ownerTools.approvals.sendBack')}
          loading={why.isSubmitting}
          onPress={askingWhy ? why.submit : () => setAskingWhy(true)}
          className="grow"
        />
        {!askingWhy && (
          <Button
            needsConnection
            label={t('ownerTools.approvals.approve')}
            loading={isLoading}
            onPress={approve}
            className="grow"
          />
        )}
      </View>
    </>
  );
  const isOpenToDecide = isWaiting || isLoading || why.isSubmitting;

  return (
    <Dialog
      title={askingWhy ? t('ownerTools.approvals.sendBackTitle') : approval.unit.name}
      footer={isOpenToDecide ? buttons : <Notice text={t('ownerTools.approvals.gone')} />}
      onClose={askingWhy ? () => setAskingWhy(false) : onClose}
    >
      {askingWhy ? why.field : <Submission approval={approval} />}
    </Dialog>
  );
}
