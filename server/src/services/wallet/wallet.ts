import { toMoney, type Halalas } from '@chalet/core/money';
import type { Wallet, WalletEntry } from '@chalet/core/wire/wallet';
import { query, sql, type Sql } from '../../config/sql';
import { keyset, mapPage, type Paging } from '../paging';

interface EntryRow extends Omit<WalletEntry, 'amount' | 'createdAt'> {
  amount: Halalas;
  createdAt: Date;
  balance: Halalas;
}

const newestFirst = keyset('wallet', (row: EntryRow) => [row.createdAt, row.id]);

export function balanceSql(userId: string): Sql {
  return sql`coalesce((SELECT balance FROM wallets WHERE user_id = ${userId}), 0)`;
}

/** One statement reads the balance with the entries, so the two always agree. */
export async function readWallet(userId: string, { cursor, limit }: Paging): Promise<Wallet> {
  const after = newestFirst.after(cursor);
  const rows = await query<EntryRow>(sql`
    SELECT w.id, w.user_id, w.amount, w.reason, w.note, w.booking_id, w.created_at,
      b.reference AS booking_reference, b.unit_snapshot ->> 'name' AS unit_name,
      ${balanceSql(userId)} AS balance
    FROM wallet_entries w LEFT JOIN bookings b ON b.id = w.booking_id
    WHERE w.user_id = ${userId}
    ${after ? sql`AND (w.created_at, w.id) < (${after[0]}, ${after[1]})` : sql``}
    ORDER BY w.created_at DESC, w.id DESC LIMIT ${limit + 1}`);
  const entries = mapPage(newestFirst.page(rows, limit), ({ balance, ...row }) => ({
    ...row,
    amount: toMoney(row.amount),
    createdAt: row.createdAt.toISOString(),
  }));
  return { balance: toMoney(rows[0]?.balance ?? 0), ...entries };
}
