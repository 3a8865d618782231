import { refundSteps, type Refundable, type RefundStep } from '@chalet/core/booking/refund';
import type { CancelTier } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorToken } from '../../config/branding';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../lib/use-now';
import { Text } from '../ui/text';
import { RailStep } from './rail-step';

interface RefundLadderProps extends Refundable {
  tiers: CancelTier[];
}

function colorOf({ percent }: RefundStep): ColorToken {
  if (percent === 100) return 'success';
  return percent > 0 ? 'accent' : 'danger';
}

/** The cancellation tiers as one booking's own dates and sums. */
export function RefundLadder({ tiers, ...booking }: RefundLadderProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const steps = refundSteps(tiers, booking, useNow());

  function deadline(step: RefundStep): string {
    if (step.percent > 0)
      return t('bookings.terms.cancelBy', { until: format.dateTime(step.until) });
    return t(steps.length > 1 ? 'bookings.terms.cancelLater' : 'bookings.terms.cancelAnyTime');
  }

  return (
    <View className="gap-3">
      <View role="list">
        {steps.map((step, index) => (
          <RailStep
            key={step.until.getTime()}
            color={colorOf(step)}
            last={index === steps.length - 1}
          >
            <Text variant="small" className="font-semibold">
              {deadline(step)}
            </Text>
            <Text variant="label">
              {step.percent > 0
                ? t('bookings.terms.toWallet', {
                    amount: format.money(step.amount),
                    percent: step.percent,
                  })
                : t('bookings.terms.noRefund')}
            </Text>
          </RailStep>
        ))}
      </View>
      <Text variant="caption">{t('bookings.terms.walletNote')}</Text>
    </View>
  );
}
