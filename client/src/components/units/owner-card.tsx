import type { OwnerProfile } from '@chalet/core/wire/owners';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/card';
import { ValueRow } from '../ui/rows';
import { UserText } from '../ui/text';
import { OwnerSummary } from './owner-summary';

/** All that anyone may know of an owner group. Children add rows for those who may know more. */
export function OwnerCard({
  owner,
  children,
}: PropsWithChildren<{ owner: OwnerProfile }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <OwnerSummary owner={owner} />
      {!!owner.description && <UserText variant="small">{owner.description}</UserText>}
      <ValueRow
        label={t('units.owner.commercialRegNo')}
        value={owner.commercialRegNo || t('units.owner.notGiven')}
      />
      {children}
    </Card>
  );
}
