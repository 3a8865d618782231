import type { ActivityEvent } from '@chalet/core/wire/activity';
import type { Page } from '@chalet/core/wire/common';
import type { StatementMonth, Wallet } from '@chalet/core/wire/wallet';
import { listActivity } from '../services/activity/log';
import type { Paging } from '../services/paging';
import { readStatement } from '../services/wallet/statement';
import { readWallet } from '../services/wallet/wallet';
import type { Call } from './call';

export function wallet({ caller, input }: Call<Paging>): Promise<Wallet> {
  return readWallet(caller.id, input);
}

export function activity({ caller, language, input }: Call<Paging>): Promise<Page<ActivityEvent>> {
  return listActivity(caller, language, input);
}

export function statement({ id, caller, input }: Call<Paging>): Promise<Page<StatementMonth>> {
  return readStatement(id, caller, input);
}
