import { toHalalas } from '@chalet/core/money';
import type { WalletEntry } from '@chalet/core/wire/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { cn } from '../../lib/cn';
import { useGo } from '../../navigation/use-go';
import { Money } from '../ui/money';
import { Text, UserText } from '../ui/text';
import { ENTRY_LOOKS } from './looks';
import { RecordCard } from './record-card';

export function WalletEntryCard({ entry }: { entry: WalletEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { amount, reason, note, bookingId } = entry;
  const isCredit = toHalalas(amount) > 0;
  const kind = reason === 'booking_payment' && isCredit ? 'payment_returned' : reason;
  return (
    <RecordCard
      look={ENTRY_LOOKS[kind]}
      about={entry}
      when={format.dateTime(entry.createdAt)}
      onPress={bookingId ? () => go('BookingDetail', { bookingId }) : undefined}
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="small" className="flex-1 font-bold">
          {t(`money.wallet.reasons.${kind}`)}
        </Text>
        <Money
          signed
          amount={amount}
          variant="small"
          className={cn('font-bold', isCredit && 'text-success')}
        />
      </View>
      {note && <UserText variant="small">{note}</UserText>}
    </RecordCard>
  );
}
