import { nanoid } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';
import { checkConnection } from '../lib/connectivity';
import { failureOf, type Failure } from '../lib/failure';
import { http } from '../lib/http';
import { answerSeen, type Offline } from './offline/slice';
import { signedOut, type Session } from './session/slice';

export interface Call extends Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress'> {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  body?: unknown;
  headers?: Record<string, string>;
  /** For a POST whose repeat could do harm: trying it again has no second effect. */
  once?: boolean;
}

interface State {
  session: Session;
  offline: Offline;
}

/** Free times and refund quotes are left out: an old one would mislead. */
const BROWSABLE_OFFLINE =
  /^\/(config|units|owner\/units|owners|bookings)(\/[^/]+(\/(reviews|activity))?)?$/;

/** The idempotency keys of acts whose outcome is not known yet. */
const unsettledKeys = new Map<string, string>();

async function send(call: Call, session: Session, signal: AbortSignal): Promise<unknown> {
  const { body, once, headers, ...request } = call;
  const act = once ? JSON.stringify([session.token, call.url, body]) : '';
  if (once && !unsettledKeys.has(act)) unsettledKeys.set(act, nanoid());
  try {
    const { data } = await http.request<unknown>({
      ...request,
      data: body,
      signal,
      headers: {
        ...headers,
        'Accept-Language': session.language,
        Authorization: session.token && `Bearer ${session.token}`,
        'Idempotency-Key': unsettledKeys.get(act),
      },
    });
    unsettledKeys.delete(act);
    return data || null;
  } catch (error) {
    const { status } = failureOf(error);
    if (status >= 400 && status < 500 && status !== 429) unsettledKeys.delete(act);
    throw error;
  }
}

export const baseQuery: BaseQueryFn<string | Call, unknown, Failure> = async (
  argument,
  { dispatch, getState, signal },
) => {
  const call = typeof argument === 'string' ? { url: argument } : argument;
  const { session, offline } = getState() as State;
  const sameSession = (): boolean => (getState() as State).session.token === session.token;

  const browsable = (call.method ?? 'GET') === 'GET' && BROWSABLE_OFFLINE.test(call.url);
  const address = http.getUri({ url: call.url, params: call.params });
  const kept = browsable && offline.answers.find((answer) => answer.address === address);
  if (kept && !offline.online) return { data: JSON.parse(kept.json) };

  try {
    const data = await send(call, session, signal);
    if (browsable && sameSession()) dispatch(answerSeen({ address, json: JSON.stringify(data) }));
    return { data };
  } catch (error) {
    const failure = failureOf(error);
    if (failure.status === 401 && session.token && sameSession()) dispatch(signedOut());
    if (failure.code !== 'unreachable' || signal.aborted) return { error: failure };
    const online = checkConnection();
    return kept && !(await online) ? { data: JSON.parse(kept.json) } : { error: failure };
  }
};
