import type { Language } from '@chalet/core/language';
import type { VerifyRequest } from '@chalet/core/wire/accounts';
import { transaction } from '../../config/transaction';
import { UserModel } from '../../models/user';
import { releaseAbandonedTickets } from '../tickets/deadlines';
import type { SessionHolder } from './caller';
import { redeemCode } from './codes';
import { endSessions, openSession } from './sessions';
import { enrol } from './users';

export function signIn(
  { phone, code }: VerifyRequest,
  language: Language,
): Promise<{ token: string; user: UserModel }> {
  return transaction(async () => {
    await redeemCode(phone, code);
    const user = await enrol(phone, language);
    return { token: await openSession(user.id), user };
  });
}

/** The phone may pass to someone else, so it stops getting this user's pushes too. */
export async function signOut({ id, role, sessionId }: SessionHolder): Promise<void> {
  await transaction(async () => {
    await endSessions(id, sessionId);
    await UserModel.update({ pushToken: null }, { where: { id } });
  });
  if (role === 'agent') await releaseAbandonedTickets();
}
