import { leftToRight } from '@chalet/core/language';
import type { Approval } from '@chalet/core/wire/units';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { maskIban } from '../../lib/mask-iban';
import { useFormat } from '../../i18n/format';
import { useApproveUnitMutation, useSendUnitBackMutation } from '../../store/units/managing';
import { PhotoStrip } from '../photos/photo-strip';
import { Button } from '../ui/button';
import { Section } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { FailureNotice, Notice } from '../ui/notice';
import { ReasonDialog } from '../ui/reason-dialog';
import { ValueRow } from '../ui/rows';
import { Text } from '../ui/text';
import { toast } from '../ui/toast';
import { OwnerCard } from '../units/owner-card';
import { UnitFacts } from '../units/unit-facts';
import { UnitPrice } from '../units/unit-price';
import { UnitSections } from '../units/unit-sections';

function Submission({ approval: { unit, group } }: { approval: Approval }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const notGiven = t('units.owner.notGiven');
  return (
    <>
      {unit.photos.length > 0 ? (
        <PhotoStrip urls={unit.photos} />
      ) : (
        <Notice tone="warning" text={t('ownerTools.approvals.noPhotos')} />
      )}
      <ValueRow label={t(`common.category.${unit.category}`)} value={<UnitPrice unit={unit} />} />
      <UnitFacts unit={unit} />
      <OwnerCard owner={group}>
        <ValueRow label={t('ownerTools.group.bankName')} value={group.bankName || notGiven} />
        <ValueRow
          label={t('ownerTools.group.iban')}
          value={group.iban ? leftToRight(maskIban(group.iban)) : notGiven}
        />
        {!group.verified && <Notice text={t('ownerTools.approvals.verifiesOwner')} />}
      </OwnerCard>
      <UnitSections unit={unit} />
      {unit.blackoutDates.length > 0 && (
        <Section card title={t('ownerTools.editor.blackouts')}>
          <Text variant="small">{unit.blackoutDates.map(format.day).join(' · ')}</Text>
        </Section>
      )}
    </>
  );
}

export function ApprovalDialog({
  approval,
  onClose,
}: {
  approval: Approval;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [approveUnit, { isLoading, error }] = useApproveUnitMutation();
  const [sendUnitBack] = useSendUnitBackMutation();
  const [askingWhy, setAskingWhy] = useState(false);

  async function approve(): Promise<void> {
    if ((await approveUnit(approval.id)).error) return;
    onClose();
    toast.success(t('ownerTools.approvals.approved'));
  }

  async function sendBack(reason: string): Promise<void> {
    await sendUnitBack({ id: approval.id, reason }).unwrap();
    onClose();
    toast.success(t('ownerTools.approvals.sentBack'));
  }

  const footer = (
    <>
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          needsConnection
          variant="danger"
          label={t('ownerTools.approvals.sendBack')}
          onPress={() => setAskingWhy(true)}
          className="grow"
        />
        <Button
          needsConnection
          label={t('ownerTools.approvals.approve')}
          loading={isLoading}
          onPress={approve}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <Dialog title={approval.unit.name} footer={footer} onClose={onClose}>
      <Submission approval={approval} />
      <ReasonDialog
        open={askingWhy}
        title={t('ownerTools.approvals.sendBackTitle')}
        placeholder={t('ownerTools.approvals.reasonExample')}
        confirmLabel={t('ownerTools.approvals.sendBack')}
        onConfirm={sendBack}
        onClose={() => setAskingWhy(false)}
      />
    </Dialog>
  );
}
