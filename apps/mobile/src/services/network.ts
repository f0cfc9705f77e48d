export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export type HttpResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'json' | 'body'>;

export interface Network {
  /** Without a trailing slash. */
  apiUrl: string;
  /** Must stream `body`, which the event stream reads. */
  fetch: (url: string, request: HttpRequest) => Promise<HttpResponse>;
}
