import type { Money as Amount } from '@chalet/core/money';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../ui/gradient';
import { Icon } from '../ui/icon';
import { Money } from '../ui/money';
import { Text } from '../ui/text';

export function BalanceCard({ balance }: { balance: Amount }): ReactElement {
  const { t } = useTranslation();
  return (
    <Gradient role="group" aria-label={t('money.wallet.balance')} className="gap-4 rounded-xl p-5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="small" className="font-semibold text-inverse">
            {t('money.wallet.balance')}
          </Text>
          <Money amount={balance} className="text-3xl font-bold text-inverse" />
        </View>
        <View className="h-14 w-14 items-center justify-center rounded-full bg-white/20">
          <Icon as={Wallet} size={28} color="inverse" />
        </View>
      </View>
      <Text variant="caption" className="border-t border-white/25 pt-3 text-inverse">
        {t('bookings.terms.walletNote')}
      </Text>
    </Gradient>
  );
}
