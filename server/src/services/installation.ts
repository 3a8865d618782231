import type { ServerConfig } from '@chalet/core/wire/accounts';
import { adapters } from '../adapters/adapters';
import { settings } from '../config/settings';
import { queryOne, sql } from '../config/sql';
import { transaction } from '../config/transaction';
import type { Trial } from '../config/trial';
import { StartError } from '../errors';

const AGENTS_SHOWN = 2;

type Mode = ServerConfig['mode'];

interface Installation {
  mode: Mode;
  hasSampleData: boolean;
}

function ownMode(): Mode {
  return settings.trial ? 'local' : 'live';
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
      VALUES (${ownMode()}, ${Boolean(addSampleData)}) ON CONFLICT DO NOTHING RETURNING mode`);
    if (isNew) await addSampleData?.();
    const madeIn = (await readInstallation())?.mode;
    if (madeIn !== ownMode()) {
      throw new StartError(
        `This database was made in ${madeIn} mode and cannot be used in ${ownMode()} mode. Check DATABASE_URL.`,
      );
    }
  });
}

async function trialAccounts({ accounts }: Trial): Promise<ServerConfig['sampleAccounts']> {
  const samples = (await readInstallation())?.hasSampleData ? accounts : [];
  return [
    ...samples,
    ...settings.AGENT_PHONES.slice(0, AGENTS_SHOWN).map((phone) => ({
      role: 'agent' as const,
      phone,
    })),
  ];
}

export async function describeServer(): Promise<ServerConfig> {
  const { trial } = settings;
  return {
    mode: ownMode(),
    cardPayments: Boolean(adapters.paymentGateway),
    devicePush: Boolean(adapters.pushSender),
    trialCode: trial && trial.code,
    sampleAccounts: trial ? await trialAccounts(trial) : [],
  };
}
