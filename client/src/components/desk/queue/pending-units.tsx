import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLACE_ICONS } from '../../../navigation/place-icons';
import { useGo } from '../../../navigation/use-go';
import { usePlaceCounts } from '../../../navigation/use-place-counts';
import { LinkRow } from '../../ui/rows';

/** The queue's other work, which has a tab of its own. */
export function PendingUnits(): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const count = usePlaceCounts().Approvals;
  if (!count) return null;
  return (
    <View className="border-b border-border px-3 py-1">
      <LinkRow
        icon={PLACE_ICONS.Approvals}
        label={t('desk.queue.pendingUnits')}
        count={count}
        onPress={() => go('Approvals')}
      />
    </View>
  );
}
