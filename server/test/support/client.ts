/** What JSON.parse gives: tests read answers without declaring their shape. */
export type Json = ReturnType<typeof JSON.parse>;

export interface Answer<Body = Json> {
  status: number;
  /** Parsed JSON, a Buffer for anything else, and undefined when there is none. */
  body: Body;
  headers: Headers;
}

type Send = (path: string, body?: unknown, headers?: Record<string, string>) => Promise<Answer>;
export type Client = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Send>;

/** Builders need only an address, so they also work on a server in another process. */
export interface Reachable {
  url: string;
  fetch?: (url: string, request: RequestInit) => Promise<Response>;
}

async function readBody(response: Response) {
  if (response.headers.get('content-type')?.includes('json')) {
    return JSON.parse(await response.text());
  }
  const bytes = Buffer.from(await response.arrayBuffer());
  return bytes.length > 0 ? bytes : undefined;
}

function toText(value: unknown): string {
  if (Array.isArray(value)) return value.map(toText).join();
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function toQuery(fields: object) {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  return `?${new URLSearchParams(given.map(([name, value]): [string, string] => [name, toText(value)]))}`;
}

/** For GET and DELETE, the second argument is the query. A string or a form is sent as it is. */
export function clientFor(server: Reachable, standing: Record<string, string> = {}): Client {
  const sender =
    (method: string): Send =>
    async (path, given, headers) => {
      const inQuery = method === 'GET' || method === 'DELETE';
      const isForm = given instanceof FormData;
      const body = isForm || typeof given === 'string' ? given : JSON.stringify(given);
      const url = server.url + path + (inQuery && given ? toQuery(given) : '');
      const response = await (server.fetch ?? fetch)(url, {
        method,
        body: inQuery ? undefined : body,
        headers: {
          ...(!isForm && { 'Content-Type': 'application/json' }),
          ...standing,
          ...headers,
        },
        redirect: 'manual',
      });
      return { status: response.status, body: await readBody(response), headers: response.headers };
    };
  return {
    get: sender('GET'),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
  };
}

/** The body of an answer that must have succeeded. */
export function ok<Body = Json>({ status, body }: Answer<NoInfer<Body>>): Body {
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
