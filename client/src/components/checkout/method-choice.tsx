import { PAYMENT_METHODS, type PaymentMethod } from '@chalet/core/wire/bookings';
import type { OwnerProfile } from '@chalet/core/wire/owners';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerConfigQuery } from '../../store/account/endpoints';
import type { Loadable } from '../ui/states';
import { RadioOption } from '../ui/toggles';

const ICONS = { card: CreditCard, transfer: Landmark, cash: Banknote };

/** Card needs the operator's gateway, and transfer the owner's bank details. */
export function useOfferedMethods(owner: OwnerProfile | undefined): Loadable<PaymentMethod[]> {
  const config = useServerConfigQuery(undefined, { refetchOnMountOrArgChange: false });
  const offered = { card: config.data?.cardPayments, transfer: owner?.acceptsTransfer, cash: true };
  return {
    ...config,
    currentData: config.data && PAYMENT_METHODS.filter((method) => offered[method]),
  };
}

interface MethodChoiceProps {
  methods: PaymentMethod[];
  value: PaymentMethod | undefined;
  onChange: (method: PaymentMethod) => void;
}

export function MethodChoice({ methods, value, onChange }: MethodChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('checkout.payWith')} className="gap-2">
      {methods.map((method) => (
        <RadioOption
          key={method}
          icon={ICONS[method]}
          label={t(`common.methods.${method}`)}
          hint={t(`checkout.methods.${method}`)}
          selected={method === value}
          onPress={() => onChange(method)}
        />
      ))}
    </View>
  );
}
