import type { OwnerProfile } from '@chalet/core/wire/owners';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCard } from '../../components/money/month-card';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { Notice } from '../../components/ui/notice';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import type { ScreenProps } from '../../navigation/routes';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useStatementInfiniteQuery } from '../../store/money/endpoints';
import { useOwnerProfileQuery } from '../../store/units/endpoints';
import { useOwnGroupQuery } from '../../store/units/managing';

function Statement({ group }: { group: OwnerProfile }): ReactElement {
  const { t } = useTranslation();
  const query = useStatementInfiniteQuery(group.id);
  return (
    <Screen title={t('common.places.Statement')} subtitle={group.legalName} scroll={false}>
      <PagedList
        grid
        query={query}
        header={<Notice tone="primary" text={t('money.statement.explained')} />}
        renderItem={(row) => <MonthCard row={row} />}
        empty={
          <EmptyState
            icon={PLACE_ICONS.Statement}
            title={t('money.statement.empty')}
            text={t('money.statement.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

/** An owner's own statement, or for an agent that of the group named. */
export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const ownerGroupId = route.params?.ownerGroupId;
  const named = useOwnerProfileQuery(ownerGroupId ?? skipToken);
  const own = useOwnGroupQuery(ownerGroupId ? skipToken : undefined);
  return (
    <LoadedScreen<OwnerProfile>
      title={t('common.places.Statement')}
      query={ownerGroupId ? named : own}
    >
      {(group) => <Statement group={group} />}
    </LoadedScreen>
  );
}
