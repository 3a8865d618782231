import type { Role } from '@chalet/core/wire/accounts';

/** Who a service is acting for. */
export interface Caller {
  id: string;
  role: Role;
  name: string | null;
}

/** The holder of a session, who may not have chosen a role yet. */
export interface SessionHolder extends Omit<Caller, 'role'> {
  role: Role | null;
  sessionId: string;
}

export function hasRole(holder: SessionHolder): holder is SessionHolder & Caller {
  return holder.role !== null;
}
