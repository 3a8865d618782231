import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { actorOn, newPhone } from './accounts';
import { clientFor, ok, type Json, type Reachable } from './client';

export type Provider = Awaited<ReturnType<typeof startProvider>>;

/** Stands in for the SMS, card and push services that the example adapters module calls. */
export async function startProvider() {
  const texts: Json[] = [];
  const pushes: Json[] = [];
  const payments = new Map<string, Json>();
  const faults: ('fail' | 'hang')[] = [];

  const listener = express()
    .use(express.json())
    .post('/sms', ({ body }, response) => {
      texts.push(body);
      const fault = faults.shift();
      if (fault !== 'hang') response.status(fault ? 500 : 200).json({});
    })
    .put('/cards/:key', ({ params: { key }, body }, response) => {
      payments.set(key, { ...body, id: `payment-${key}`, state: 'paid' });
      response.status(faults.shift() ? 500 : 200).json(payments.get(key));
    })
    .get('/cards/:key', ({ params: { key } }, response) => {
      response.status(payments.has(key) ? 200 : 404).json(payments.get(key));
    })
    .post('/push/devices', (_, response) => void response.json({}))
    .put('/push/messages/:id', ({ body }, response) => void response.json(pushes.push(body)))
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;

  const codeFor = (phone: string) => texts.findLast(({ to }) => to === phone).text.slice(-6);

  return {
    env: {
      ADAPTERS: path.resolve('docs/examples/adapters.mjs'),
      SMS_URL: `${url}/sms`,
      CARDS_URL: `${url}/cards`,
      PUSH_URL: `${url}/push`,
    },
    texts,
    pushes,
    payments,
    /** What goes wrong with the next calls, after the provider has acted on them. */
    faults,
    codeFor,
    /** Signs in to a live server with the code that was texted. An agent gives no role. */
    async signIn(server: Reachable, role?: string, phone = newPhone()) {
      const guest = clientFor(server);
      ok(await guest.post('/auth/otp', { phone }));
      const signedIn = ok(await guest.post('/auth/verify', { phone, code: codeFor(phone) }));
      const actor = actorOn(server, signedIn);
      ok(await actor.post('/auth/profile', { role, name: 'Sara' }));
      return actor;
    },
    stop() {
      listener.close().closeAllConnections();
    },
  };
}
