import type { Wording } from '../language';

/** Typed input, read: either its clean value or the cause of refusal, ready to show. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; problem: Wording };

export function accept<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function refuse(problem: Wording): Parsed<never> {
  return { ok: false, problem };
}
