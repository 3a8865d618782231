import type Joi from 'joi';
import type { AdmittedCall, Call } from '../controllers/call';
import type { RateClass } from '../middleware/rate-limit';
import type { Access, CallerUnder } from '../middleware/session';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RouteOptions<Input> {
  input?: Joi.ObjectSchema<Input>;
  /** By default `read` for a GET and `write` for the rest. */
  rate?: RateClass;
  /** By default 200. A controller that returns nothing answers 204. */
  status?: 201;
  /** The body is a multipart form, whose file reaches the schema as `photo`. */
  upload?: true;
  /**
   * A POST with an Idempotency-Key runs in one transaction with that key. Set this on a
   * controller that calls an adapter, which then has to be safe to run twice.
   */
  ownTransactions?: true;
  /**
   * Reads the record afresh for a repeat of the POST. A stored copy would go out of date, and
   * would keep the details of a party who has since deleted their account.
   */
  reread?: (call: Call) => Promise<{ id: string }>;
}

export interface Route extends RouteOptions<unknown> {
  method: Method;
  path: string;
  summary: string;
  access: Access;
  rate: RateClass;
  controller: (call: AdmittedCall) => unknown;
}

export function takesBody({ method }: Route): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

/** One line of the route table. The compiler holds the controller to the access rule and schema. */
export function route<const Rule extends Access, Input = unknown>(
  call: `${Method} /${string}`,
  summary: string,
  access: Rule,
  controller: (call: Call<NoInfer<Input>, CallerUnder<Rule>>) => unknown,
  options: RouteOptions<Input> = {},
): Route {
  const [method, path] = call.split(' ') as [Method, string];
  const rate = method === 'GET' ? 'read' : 'write';
  return { method, path, summary, access, rate, controller, ...options } as Route;
}
