export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export interface WireError {
  code: string;
  /** In the language of `Accept-Language`. */
  message: string;
  fields?: Record<string, string>;
}

export interface ErrorAnswer {
  error: WireError;
}

/** Why something was rejected, sent back or cancelled. */
export interface ReasonRequest {
  reason: string;
}

/** Someone named in a record. `name` is null once the account is deleted. */
export interface Person {
  id: string;
  name: string | null;
}

export interface Contact extends Person {
  /** Null where the viewer may not see it. */
  phone: string | null;
}
