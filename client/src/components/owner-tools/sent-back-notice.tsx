import type { UnitSummary } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/notice';
import { UserText } from '../ui/text';

export function SentBackNotice({
  unit,
  className,
}: {
  unit: UnitSummary;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (unit.sentBackReason === null) return null;
  return (
    <Notice tone="warning" title={t('ownerTools.sentBack')} className={className}>
      <UserText variant="small">{unit.sentBackReason}</UserText>
    </Notice>
  );
}
