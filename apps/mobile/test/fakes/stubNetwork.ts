import type { Network } from '../../src/services/network';

export interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

/** `body` is the parsed JSON of the request. */
export type StubHandler = (body: never) => StubResponse | Promise<StubResponse>;

export function buildErrorResponse(status: number, code: string): StubResponse {
  return { status, body: { error: { code, message: code } } };
}

/** Answers from `handlers`, keyed like `POST /ai/nudge`. Any other request fails as if offline. */
export function createStubNetwork(handlers: Record<string, StubHandler>) {
  const requests: { route: string; body: unknown }[] = [];
  const network: Network = {
    apiUrl: 'https://api.example',
    async fetch(url, request) {
      const route = `${request.method} ${new URL(url).pathname}`;
      const body = request.body && JSON.parse(request.body);
      requests.push({ route, body });
      if (!handlers[route]) throw new TypeError(`No stub handles ${route}`);
      const aborted = new Promise<never>((_resolve, reject) => {
        request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
      const {
        status = 200,
        headers,
        body: responseBody,
      } = await Promise.race([handlers[route](body as never), aborted]);
      return {
        ok: status < 400,
        status,
        headers: new Headers(headers),
        body: null,
        json: async () => responseBody,
      };
    },
  };
  return { ...network, handlers, requests };
}
