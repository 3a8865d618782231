import { toHalalas } from '@chalet/core/money';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useGo } from '../../navigation/use-go';
import { useStatementInfiniteQuery } from '../../store/money/endpoints';
import { itemsOf } from '../../store/paged';
import { useOwnGroupQuery } from '../../store/units/managing';
import { isThisMonth } from '../money/month-card';
import { useOwed } from '../money/use-owed';
import { Card, Divider } from '../ui/card';
import { LinkRow } from '../ui/rows';

export function HomeLinks(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const statement = useStatementInfiniteQuery(useOwnGroupQuery().data?.id ?? skipToken);
  const owed = itemsOf(statement.data).find(isThisMonth)?.owed ?? '0.00';
  const thisMonth = t('ownerBookings.home.owedThisMonth', useOwed(owed));
  return (
    <Card className="p-3">
      <LinkRow
        icon={PLACE_ICONS.OwnerBookings}
        label={t('ownerBookings.home.allBookings')}
        hint={t('ownerBookings.home.allBookingsHint')}
        onPress={() => go('OwnerBookings')}
      />
      <Divider />
      <LinkRow
        icon={PLACE_ICONS.Statement}
        label={t('common.places.Statement')}
        hint={toHalalas(owed) === 0 ? t('ownerBookings.home.statementHint') : thisMonth}
        onPress={() => go('Statement')}
      />
    </Card>
  );
}
