import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { mayHaveActed } from '../../store/bookings/place-booking';
import { TotalBar } from '../bookings/total-bar';
import { IconButton } from '../ui/button';
import { Notice } from '../ui/notice';
import { Checkbox } from '../ui/toggles';
import type { Checkout } from './use-checkout';

function Obstacle({
  checkout: { consent, attempt, quote },
}: {
  checkout: Checkout;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (consent.changes.length > 0) {
    const costs = { before: format.money(consent.seen.cost), after: format.money(quote.cost) };
    const sentences = consent.changes.map((change) => t(`checkout.changed.${change}`, costs));
    return (
      <Notice
        tone="warning"
        title={t('checkout.changed.title')}
        text={[...sentences, t('checkout.changed.review')].join(' ')}
      />
    );
  }
  if (attempt.step !== 'failed') return null;
  const { failure } = attempt;
  if (failure.code === 'terms_changed' && consent.accepted) return null;
  return (
    <Notice tone="danger" text={mayHaveActed(failure) ? t('checkout.noAnswer') : failure.message} />
  );
}

interface CheckoutFooterProps {
  checkout: Checkout;
  onReadTerms: () => void;
}

export function CheckoutFooter({ checkout, onReadTerms }: CheckoutFooterProps): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();
  const { consent, attempt, quote, method, refundNow } = checkout;
  // The box can be ticked without scrolling, so it carries the term that matters most.
  const refundHint = refundNow?.percent
    ? t('checkout.refundUntil', {
        percent: refundNow.percent,
        until: format.dateTime(refundNow.until),
      })
    : t('checkout.nonRefundable');
  const chargesCard = method === 'card' && quote.total > 0;
  return (
    <>
      <Obstacle checkout={checkout} />
      <View className="flex-row items-start">
        <View className="flex-1">
          <Checkbox
            hint={refundHint}
            label={t('checkout.accept')}
            checked={consent.accepted}
            onChange={consent.setAccepted}
            error={
              attempt.step === 'unticked' && !consent.accepted
                ? t('checkout.mustAccept')
                : undefined
            }
          />
        </View>
        <IconButton
          icon={ScrollText}
          variant="ghost"
          label={t('checkout.readTerms')}
          onPress={onReadTerms}
          className="-me-2"
        />
      </View>
      <TotalBar
        total={quote.total}
        caption={t('bookings.amounts.total')}
        label={t(chargesCard ? 'checkout.confirmAndPay' : 'checkout.confirm')}
        disabled={!method}
        loading={attempt.step === 'sending'}
        onPress={checkout.confirm}
      />
    </>
  );
}
