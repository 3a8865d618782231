import { randomInt } from 'node:crypto';
import type { Language } from '@chalet/core/language';
import type { Role, SignedIn } from '@chalet/core/wire/accounts';
import { clientFor, ok, type Client, type Reachable } from './client';

export type Actor = Client & SignedIn;

export interface AccountOptions {
  name?: string;
  phone?: string;
  language?: Language;
}

/** The agents of a test server. `signInAgent` hands them out in turn. */
export const TEST_AGENT_PHONES = Array.from({ length: 500 }, (_, n) => `+966${590_000_000 + n}`);

// A random start keeps apart the processes that share one server.
let lastPhone = randomInt(510_000_000, 540_000_000);
let agentsSignedIn = 0;

export function newPhone() {
  return `+966${++lastPhone}`;
}

/** The same session, on this server. */
export function actorOn(server: Reachable, { token, user }: SignedIn): Actor {
  const headers = { Authorization: `Bearer ${token}`, 'Accept-Language': user.language };
  return { ...clientFor(server, headers), token, user };
}

/** Signs in without filling in the profile. */
export async function signIn(
  server: Reachable,
  { phone = newPhone(), language = 'en' }: AccountOptions = {},
) {
  const guest = clientFor(server, { 'Accept-Language': language });
  ok(await guest.post('/auth/otp', { phone }));
  return actorOn(server, ok(await guest.post('/auth/verify', { phone, code: '123456' })));
}

async function signInAs(role: Role, server: Reachable, options: AccountOptions): Promise<Actor> {
  const actor = await signIn(server, options);
  const profile = { name: options.name, role: role === 'agent' ? undefined : role };
  return { ...actor, user: ok(await actor.post('/auth/profile', profile)) };
}

export function signInCustomer(server: Reachable, options: AccountOptions = {}) {
  return signInAs('customer', server, { name: 'Noura', ...options });
}

export function signInOwner(server: Reachable, options: AccountOptions = {}) {
  return signInAs('owner', server, { name: 'Faisal', ...options });
}

export function signInAgent(server: Reachable, options: AccountOptions = {}) {
  const phone = TEST_AGENT_PHONES[agentsSignedIn++ % TEST_AGENT_PHONES.length];
  return signInAs('agent', server, { name: 'Reem', phone, ...options });
}
