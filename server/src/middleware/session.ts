import type { Role } from '@chalet/core/wire/accounts';
import type { Request } from 'express';
import { forbidden } from '../errors';
import { hasRole, type Caller, type SessionHolder } from '../services/accounts/caller';
import { readSession } from '../services/accounts/sessions';

/**
 * Who may make a call:
 * - `anyone`: the answer is the same for all, so the session is not even read.
 * - `guest-or-user`: open to all, but a user may get more.
 * - `signed-in`: any session, even before a role is chosen.
 */
export type Access = 'anyone' | 'guest-or-user' | 'signed-in' | readonly Role[];

export type CallerUnder<Rule extends Access> = Rule extends readonly Role[]
  ? Caller
  : Rule extends 'signed-in'
    ? SessionHolder
    : Rule extends 'guest-or-user'
      ? Caller | null
      : null;

export async function admit(request: Request, access: Access): Promise<SessionHolder | null> {
  const { authorization = '' } = request.headers;
  if (access === 'anyone' || (access === 'guest-or-user' && !authorization)) return null;
  const holder = await readSession(authorization.replace(/^Bearer +/i, ''));
  if (access === 'guest-or-user') return hasRole(holder) ? holder : null;
  if (access === 'signed-in' || (hasRole(holder) && access.includes(holder.role))) return holder;
  throw forbidden();
}
