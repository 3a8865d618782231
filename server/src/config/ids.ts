import { v7 } from 'uuid';

/** Ids rise with time, which keeps indexes compact and breaks ties in creation order. */
export function newId(): string {
  return v7();
}

/** Lower case only: ids are also compared as strings, where PostgreSQL would ignore case. */
export function isId(text: string): boolean {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(text);
}
