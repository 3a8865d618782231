import { leftToRight } from '@chalet/core/language';
import type { Approval } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { maskIban } from '../../lib/mask-iban';
import { useFormat } from '../../i18n/format';
import { PhotoStrip } from '../photos/photo-strip';
import { Section } from '../ui/card';
import { Notice } from '../ui/notice';
import { ValueRow } from '../ui/rows';
import { Text } from '../ui/text';
import { OwnerCard } from '../units/owner-card';
import { UnitFacts } from '../units/unit-facts';
import { UnitPrice } from '../units/unit-price';
import { UnitSections } from '../units/unit-sections';

/** All that an owner submitted, for the agent who decides it. */
export function Submission({ approval: { unit, group } }: { approval: Approval }): ReactElement {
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
