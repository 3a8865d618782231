import type { Language } from '@chalet/core/language';
import type { Caller, SessionHolder } from '../services/accounts/caller';

/** A request that has passed its route's checks. */
export interface Call<Input = unknown, Who = Caller> {
  caller: Who;
  /** The path's `:id`, known to be well formed. */
  id: string;
  /** The validated query of a GET or DELETE, or body of any other call. */
  input: Input;
  language: Language;
}

export type AdmittedCall = Call<unknown, SessionHolder | null>;

/** An answer that is a file on disk, not JSON. */
export class FileAnswer {
  constructor(
    readonly path: string,
    readonly headers: Record<string, string>,
  ) {}
}
