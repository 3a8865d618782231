import type { Instant } from '@chalet/core/riyadh-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Countdown } from '../ui/countdown';
import { Text } from '../ui/text';

export function HoldClock({ until }: { until: Instant }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row justify-between gap-x-3 rounded-lg bg-warning-tint px-3 py-2">
      <View className="shrink">
        <Text variant="caption" className="text-warning">
          {t('bookings.heldUntil')}
        </Text>
        <Text variant="small" className="font-semibold">
          {useFormat().dateTime(until)}
        </Text>
      </View>
      <View>
        <Text variant="caption" align="end" className="text-warning">
          {t('bookings.timeLeft')}
        </Text>
        <Countdown
          until={until}
          variant="small"
          align="end"
          className="font-bold web:tabular-nums text-warning"
        />
      </View>
    </View>
  );
}
