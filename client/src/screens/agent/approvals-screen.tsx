import type { Approval } from '@chalet/core/wire/units';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnitLine } from '../../components/bookings/unit-line';
import { ApprovalDialog } from '../../components/owner-tools/approval-dialog';
import { Card } from '../../components/ui/card';
import { PagedList } from '../../components/ui/paged-list';
import { Pill } from '../../components/ui/pill';
import { Captioned } from '../../components/ui/rows';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { useFormat } from '../../i18n/format';
import { itemsOf } from '../../store/paged';
import { useApprovalsInfiniteQuery } from '../../store/units/managing';

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const approvals = useApprovalsInfiniteQuery();
  const [opened, setOpened] = useState<Approval | null>(null);
  // Looked up each time, so that the agent sees what the owner edits meanwhile.
  const listed = itemsOf(approvals.currentData).find(({ id }) => id === opened?.id);

  return (
    <Screen title={t('common.places.Approvals')} scroll={false} width="wide">
      <PagedList
        grid
        query={approvals}
        renderItem={({ id, unit, group }) => (
          <Card className="grow justify-between" onPress={() => setOpened({ id, unit, group })}>
            <UnitLine unit={{ ...unit, photo: unit.photos[0] ?? null }} />
            <View className="flex-row items-center gap-3 border-t border-border pt-3">
              <Captioned label={group.legalName} hint={format.ago(unit.createdAt)} />
              {!group.verified && (
                <Pill tone="warning" label={t('ownerTools.approvals.newOwner')} />
              )}
            </View>
          </Card>
        )}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            tone="success"
            title={t('ownerTools.approvals.emptyTitle')}
            text={t('ownerTools.approvals.emptyText')}
          />
        }
      />
      {opened && (
        <ApprovalDialog
          approval={listed ?? opened}
          isWaiting={listed !== undefined}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
