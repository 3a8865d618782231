import type { CancelTier } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';

/** Beyond this, whole days are told as days: nobody plans a wedding 720 hours ahead. */
const MOST_HOURS_TOLD = 72;

function TierRow({ when, percent }: { when: string; percent: number }): ReactElement {
  const { t } = useTranslation();
  const share = percent === 100 ? 'full' : percent > 0 ? 'part' : 'none';
  const tone = ({ full: 'success', part: 'warning', none: 'danger' } as const)[share];
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="small" className="flex-1">
        {when}
      </Text>
      <Pill tone={tone} label={t(`units.tiers.${share}`, { percent })} />
    </View>
  );
}

/** A cancellation policy in words. The tiers come earliest first, as the server keeps them. */
export function CancelTiers({ tiers }: { tiers: CancelTier[] }): ReactElement {
  const { t } = useTranslation();
  const refunding = tiers.filter(({ refundPercent }) => refundPercent > 0);
  const last = refunding.at(-1);

  function ahead(hours: number): string {
    if (hours === 0) return t('units.tiers.untilStart');
    return hours > MOST_HOURS_TOLD && hours % 24 === 0
      ? t('units.tiers.daysBefore', { count: hours / 24 })
      : t('units.tiers.before', { count: hours });
  }

  return (
    <View className="gap-2.5">
      {refunding.map(({ hoursBefore, refundPercent }) => (
        <TierRow key={hoursBefore} when={ahead(hoursBefore)} percent={refundPercent} />
      ))}
      {last?.hoursBefore !== 0 && (
        <TierRow when={t(last ? 'units.tiers.later' : 'units.tiers.anyTime')} percent={0} />
      )}
    </View>
  );
}
