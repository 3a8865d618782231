import type { ServerConfig } from '@chalet/core/wire/accounts';
import { adapters } from '../adapters/adapters';
import { settings, type Mode } from '../config/settings';
import { queryOne, sql } from '../config/sql';
import { transaction } from '../config/transaction';
import { StartError } from '../errors';
import { SAMPLE_ACCOUNTS } from '../sample/accounts';
import { TRIAL_CODE } from './accounts/codes';

const AGENTS_SHOWN = 2;

interface Installation {
  mode: Mode;
  hasSampleData: boolean;
}

function readInstallation(): Promise<Installation | undefined> {
  return queryOne(sql`SELECT mode, has_sample_data FROM installation`);
}

/**
 * Marks a new database with this server's mode, and refuses one made in the other: trial money
 * must never become real, and the trial code must never open a real account.
 */
export function claimDatabase(addSampleData?: () => Promise<unknown>): Promise<void> {
  return transaction(async () => {
    const isNew = await queryOne(sql`
      INSERT INTO installation (mode, has_sample_data)
      VALUES (${settings.mode}, ${Boolean(addSampleData)}) ON CONFLICT DO NOTHING RETURNING mode`);
    if (isNew) await addSampleData?.();
    const madeIn = (await readInstallation())?.mode;
    if (madeIn !== settings.mode) {
      throw new StartError(
        `This database was made in ${madeIn} mode and cannot be used in ${settings.mode} mode. Check DATABASE_URL.`,
      );
    }
  });
}

async function trialAccounts(): Promise<ServerConfig['sampleAccounts']> {
  const samples = (await readInstallation())?.hasSampleData ? SAMPLE_ACCOUNTS : [];
  return [
    ...samples.filter(({ role }) => role !== 'agent').map(({ role, phone }) => ({ role, phone })),
    ...settings.AGENT_PHONES.slice(0, AGENTS_SHOWN).map((phone) => ({
      role: 'agent' as const,
      phone,
    })),
  ];
}

export async function describeServer(): Promise<ServerConfig> {
  const isTrial = settings.mode === 'local';
  return {
    mode: settings.mode,
    cardPayments: Boolean(adapters.paymentGateway),
    devicePush: Boolean(adapters.pushSender),
    trialCode: isTrial ? TRIAL_CODE : null,
    sampleAccounts: isTrial ? await trialAccounts() : [],
  };
}
