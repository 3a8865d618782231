import { quotePeriod, type Quote } from '@chalet/core/booking/price';
import { refundSteps, type RefundStep } from '@chalet/core/booking/refund';
import { instantsOf } from '@chalet/core/booking/selection';
import type { Period } from '@chalet/core/booking/slots';
import { toMoney, type Halalas } from '@chalet/core/money';
import type { PaymentMethod } from '@chalet/core/wire/bookings';
import type { Unit } from '@chalet/core/wire/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf, type Failure } from '../../lib/failure';
import { useNow } from '../../lib/use-now';
import { useAppNavigation } from '../../navigation/routes';
import { placeBooking, type Placed } from '../../store/bookings/place-booking';
import { useAppDispatch } from '../../store/hooks';
import { answerOnly } from '../../store/select-result';
import { useWalletBalanceQuery } from '../../store/wallet/endpoints';
import type { Loadable } from '../ui/states';
import { toast } from '../ui/toast';
import { useOfferedMethods } from './method-choice';
import { useConsent, type Consent } from './use-consent';

/** How the last press of Confirm went. */
type Attempt = { step: 'none' | 'unticked' | 'sending' } | { step: 'failed'; failure: Failure };

export interface Checkout {
  quote: Quote;
  /** What cancelling straight after booking would give back. */
  refundNow: RefundStep | undefined;
  consent: Consent;
  attempt: Attempt;
  balance: Halalas;
  walletFirst: boolean;
  methods: Loadable<PaymentMethod[]>;
  method: PaymentMethod | undefined;
  setWalletFirst: (walletFirst: boolean) => void;
  setMethod: (method: PaymentMethod) => void;
  confirm: () => void;
}

export function useCheckout(unit: Unit, period: Period): Checkout {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [attempt, setAttempt] = useState<Attempt>({ step: 'none' });
  const [walletFirst, setWalletFirst] = useState(false);
  const [preferred, setMethod] = useState<PaymentMethod>();

  const balance =
    useWalletBalanceQuery(undefined, { selectFromResult: answerOnly }).currentData ?? 0;
  const methods = useOfferedMethods(unit.owner);
  const method =
    methods.currentData?.find((each) => each === preferred) ?? methods.currentData?.[0];
  const quote = quotePeriod(unit, period, walletFirst ? balance : 0);
  const refundable = { start: period.start, paid: quote.cost, returned: 0 };
  const [refundNow] = refundSteps(unit.cancelTiers, refundable, useNow());
  const consent = useConsent({ unit, cost: quote.cost });
  const { start, end } = instantsOf(period);

  function openBooking({ bookingId, asRequested }: Placed): void {
    if (!asRequested) toast.info(t('checkout.alreadyYours'));
    // Back must not lead into a checkout that is finished.
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Bookings' } },
        { name: 'BookingDetail', params: { bookingId } },
      ],
    });
  }

  function recover(error: unknown): void {
    const failure = failureOf(error);
    setAttempt({ step: 'failed', failure });
    if (failure.code === 'terms_changed') consent.setAccepted(false);
    if (failure.code === 'slot_taken')
      navigation.popTo('Schedule', { unitId: unit.id, takenStart: start, takenEnd: end });
  }

  function confirm(): void {
    if (!method || !consent.accepted) return setAttempt({ step: 'unticked' });
    setAttempt({ step: 'sending' });
    const placing = placeBooking({
      unitId: unit.id,
      start,
      end,
      method,
      acceptPolicy: true,
      useWallet: quote.walletUsed > 0,
      expectedTotal: toMoney(quote.total),
      termsVersion: unit.termsVersion,
    });
    dispatch(placing).then(openBooking, recover);
  }

  return {
    quote,
    refundNow,
    consent,
    attempt,
    balance,
    walletFirst,
    methods,
    method,
    setWalletFirst,
    setMethod,
    confirm,
  };
}
