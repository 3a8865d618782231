import { Router, type Request, type Response } from 'express';
import { now } from '../config/clock';
import { isId } from '../config/ids';
import { FileAnswer, type AdmittedCall, type Call } from '../controllers/call';
import { notFound } from '../errors';
import { readJson, readQuery, readUpload } from '../middleware/body';
import {
  onceAtomically,
  onceInTurn,
  readIdempotencyKey,
  type KeyedRequest,
} from '../middleware/idempotency';
import { languageOf } from '../middleware/language';
import { limitAccount, limitAddress } from '../middleware/rate-limit';
import { admit } from '../middleware/session';
import { validate } from '../middleware/validation';
import { takesBody, type Method, type Route } from './route';

async function readInput(route: Route, request: Request, response: Response): Promise<unknown> {
  if (route.upload) return readUpload(request, response);
  return takesBody(route) ? readJson(request, response) : readQuery(request);
}

/** The cheapest refusals come first, and no body is read for a caller who may not send one. */
async function check(route: Route, request: Request, response: Response): Promise<AdmittedCall> {
  await limitAddress(route.rate, request.ip);
  const caller = await admit(request, route.access);
  response.locals.userId = caller?.id;
  if (caller) await limitAccount(route.rate, caller.id);
  const { id = '' } = request.params as Partial<Call>;
  if (id && !isId(id)) throw notFound();
  const given = await readInput(route, request, response);
  const input = route.input && validate(route.input, given);
  return { caller, id, input, language: languageOf(request) };
}

function toJson(answer: unknown): string {
  return answer ? JSON.stringify(answer) : '';
}

function sendJson(route: Route, response: Response, json: string): void {
  response.setHeader('Cache-Control', 'no-store');
  if (json) response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.status(json ? (route.status ?? 200) : 204).end(json);
}

async function answerOnce(route: Route, call: AdmittedCall, key: KeyedRequest): Promise<string> {
  const { controller, reread, ownTransactions } = route;
  const once = ownTransactions ? onceInTurn : onceAtomically;
  const { json, kept } = await once(key, async () => {
    const answer = (await controller(call)) as { id: string } | undefined;
    const json = toJson(answer);
    return { json, kept: reread && answer ? answer.id : json };
  });
  return json ?? (reread && kept ? toJson(await reread({ ...(call as Call), id: kept })) : kept);
}

async function serve(route: Route, request: Request, response: Response): Promise<void> {
  response.setHeader('Date', now().toUTCString()); // The app trusts it over the phone's clock.
  const call = await check(route, request, response);
  const keyed = route.method === 'POST' && readIdempotencyKey(request, call);
  if (keyed) return sendJson(route, response, await answerOnce(route, call, keyed));
  const answer = await route.controller(call);
  if (answer instanceof FileAnswer) {
    return response.sendFile(answer.path, { dotfiles: 'allow', headers: answer.headers });
  }
  sendJson(route, response, toJson(answer));
}

export function routerFor(routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const method = route.method.toLowerCase() as Lowercase<Method>;
    router[method](route.path, (request, response) => serve(route, request, response));
  }
  return router;
}
