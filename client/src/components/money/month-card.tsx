import { toHalalas, type Money as Amount } from '@chalet/core/money';
import { riyadhDay } from '@chalet/core/riyadh-time';
import type { StatementMonth } from '@chalet/core/wire/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { now } from '../../lib/clock';
import { Section } from '../ui/card';
import { Money } from '../ui/money';
import { Pill } from '../ui/pill';
import { ValueRow } from '../ui/rows';
import { Text } from '../ui/text';
import { useOwed } from './use-owed';

export function isThisMonth({ month }: StatementMonth): boolean {
  return riyadhDay(now()).startsWith(month);
}

function Deduction({ label, amount }: { label: string; amount: Amount }): ReactElement {
  const value = <Money amount={-toHalalas(amount)} variant="small" className="font-semibold" />;
  return <ValueRow label={label} value={value} />;
}

export function MonthCard({ row }: { row: StatementMonth }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { who, sum } = useOwed(row.owed);
  const count = t('money.statement.bookings', { count: row.bookings });
  const pill = isThisMonth(row) ? (
    <Pill tone="primary" label={`${t('money.statement.thisMonth')} · ${count}`} />
  ) : (
    <Pill label={count} />
  );
  return (
    <Section card title={format.month(row.month)} action={pill}>
      <ValueRow label={t('money.statement.collected')} value={format.money(row.collected)} />
      <Deduction label={t('money.statement.returned')} amount={row.returned} />
      {toHalalas(row.lateTransfers) > 0 && (
        <Deduction label={t('money.statement.lateTransfers')} amount={row.lateTransfers} />
      )}
      <ValueRow
        total
        label={who}
        value={
          <Text variant="heading" className="shrink-0">
            {sum}
          </Text>
        }
      />
    </Section>
  );
}
