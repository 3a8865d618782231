import { instantsOf } from '@chalet/core/booking/selection';
import { checkPeriod, type Period } from '@chalet/core/booking/slots';
import type { Unit } from '@chalet/core/wire/units';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { BookingPeriod } from '../../components/bookings/booking-period';
import { PriceRows } from '../../components/bookings/price-rows';
import { RefundLadder } from '../../components/bookings/refund-ladder';
import { UnitLine } from '../../components/bookings/unit-line';
import { CheckoutFooter } from '../../components/checkout/checkout-footer';
import { PaymentSection } from '../../components/checkout/payment-section';
import { useCheckout } from '../../components/checkout/use-checkout';
import type { TermsChange } from '../../components/checkout/use-consent';
import { Button } from '../../components/ui/button';
import { Card, Section } from '../../components/ui/card';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { Notice } from '../../components/ui/notice';
import { Pill } from '../../components/ui/pill';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { UserText } from '../../components/ui/text';
import { useLanguage } from '../../i18n/use-language';
import { now } from '../../lib/clock';
import { linkedPeriod } from '../../navigation/linked-time';
import type { ScreenProps } from '../../navigation/routes';
import { answerOnly } from '../../store/select-result';
import { useUnitQuery } from '../../store/units/endpoints';

function UnitCheckout({ unit, period }: { unit: Unit; period: Period }): ReactElement {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const checkout = useCheckout(unit, period);
  const { quote, consent, method } = checkout;
  const markIfChanged = (part: TermsChange): ReactNode =>
    consent.changes.includes(part) && <Pill tone="warning" label={t('checkout.changed.badge')} />;

  return (
    <Screen
      title={t('checkout.title')}
      footer={
        <CheckoutFooter checkout={checkout} onReadTerms={() => scroll.current?.scrollToEnd()} />
      }
      scrollRef={scroll}
      contentClassName="gap-3"
    >
      <Card>
        <UnitLine unit={{ ...unit, photo: unit.photos[0] ?? null }} />
        <BookingPeriod booking={{ unit, ...instantsOf(period) }} />
        <PriceRows priceUnit={unit.priceUnit} period={period} quote={quote} />
      </Card>
      <PaymentSection checkout={checkout} />
      <Section card title={t('bookings.terms.cancellation')} action={markIfChanged('tiers')}>
        <RefundLadder
          tiers={unit.cancelTiers}
          start={period.start}
          paid={quote.cost}
          returned={0}
        />
        {method === 'cash' && quote.total > 0 && <Notice text={t('bookings.terms.cashNote')} />}
      </Section>
      <Section card title={t('bookings.terms.conditions')} action={markIfChanged('policy')}>
        <UserText variant="small">{unit.policyText}</UserText>
      </Section>
    </Screen>
  );
}

export function CheckoutScreen({
  route: { params },
  navigation,
}: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const period = linkedPeriod(params.start, params.end);

  function render(unit: Unit): ReactElement {
    const check = period && checkPeriod(unit, period, now());
    if (period && check?.ok) return <UnitCheckout unit={unit} period={period} />;
    return (
      <Screen title={t('checkout.title')}>
        <EmptyState
          icon={CalendarX}
          tone="warning"
          title={t('checkout.unbookable')}
          text={check && !check.ok ? check.problem[language] : undefined}
        >
          <Button
            label={t('checkout.chooseAgain')}
            onPress={() => navigation.popTo('Schedule', { unitId: unit.id })}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <LoadedScreen
      title={t('checkout.title')}
      query={useUnitQuery(params.unitId, { selectFromResult: answerOnly })}
    >
      {render}
    </LoadedScreen>
  );
}
