import { leftToRight } from '@chalet/core/language';
import type { Money } from '@chalet/core/money';
import type { BankDetails } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { maskIban } from '../../lib/mask-iban';
import { CopyButton } from '../ui/copy-button';
import { Text } from '../ui/text';

/** Each line is shown for reading, and copied in the bare form that a bank's app accepts. */
export function BankAccount({ bank, amount }: { bank: BankDetails; amount: Money }): ReactElement {
  const { t } = useTranslation();
  const lines = [
    { label: t('bookings.transfer.amount'), value: amount, shown: useFormat().money(amount) },
    {
      label: t('bookings.transfer.iban'),
      value: bank.iban,
      shown: leftToRight(maskIban(bank.iban)),
    },
    { label: t('bookings.transfer.accountName'), value: bank.accountName },
    { label: t('bookings.transfer.bank'), value: bank.bankName },
  ].filter(({ value }) => value !== '');
  return (
    <View>
      {lines.map(({ label, value, shown = value }) => (
        <View key={label} className="flex-row items-center border-t border-border py-1.5">
          <View className="flex-1">
            <Text variant="caption">{label}</Text>
            <Text selectable variant="strong">
              {shown}
            </Text>
          </View>
          <CopyButton value={value} what={label} />
        </View>
      ))}
    </View>
  );
}
