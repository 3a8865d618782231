import { leftToRight } from '@chalet/core/language';
import type { Halalas, Money as Amount } from '@chalet/core/money';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import { Text, type TextProps } from './text';

interface MoneyProps extends TextProps {
  amount: Amount | Halalas;
  /** Puts a plus before a credit. A debit always has its minus. */
  signed?: boolean;
}

export function Money({ amount, signed, variant = 'strong', ...props }: MoneyProps): ReactElement {
  const text = (signed && Number(amount) > 0 ? '+' : '') + useFormat().money(amount);
  return (
    <Text variant={variant} {...props}>
      {text.replace(/^[+-]\S+/, leftToRight)}
    </Text>
  );
}
