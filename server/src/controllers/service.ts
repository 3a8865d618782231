import type { ServerConfig } from '@chalet/core/wire/accounts';
import { query, sql } from '../config/sql';
import { describeServer } from '../services/installation';

export async function health(): Promise<{ status: 'ok' }> {
  await query(sql`SELECT 1`);
  return { status: 'ok' };
}

export function config(): Promise<ServerConfig> {
  return describeServer();
}
