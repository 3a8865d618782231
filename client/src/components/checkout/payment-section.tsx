import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Section } from '../ui/card';
import { Notice } from '../ui/notice';
import { QueryState, Skeleton } from '../ui/states';
import { Switch } from '../ui/toggles';
import { MethodChoice } from './method-choice';
import type { Checkout } from './use-checkout';

export function PaymentSection({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section card title={t('checkout.payWith')}>
      {checkout.balance > 0 && (
        <Switch
          icon={Wallet}
          label={t('checkout.useWallet')}
          hint={t('checkout.balance', { balance: format.money(checkout.balance) })}
          checked={checkout.walletFirst}
          onChange={checkout.setWalletFirst}
        />
      )}
      <QueryState query={checkout.methods} skeleton={<Skeleton className="h-32" />}>
        {(methods) =>
          checkout.quote.total === 0 ? (
            <Notice tone="success" text={t('checkout.walletCovers')} />
          ) : (
            <MethodChoice methods={methods} value={checkout.method} onChange={checkout.setMethod} />
          )
        }
      </QueryState>
    </Section>
  );
}
