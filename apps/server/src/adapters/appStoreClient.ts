import { AppStoreServerAPIClient } from '@apple/app-store-server-library';

const REQUEST_TIMEOUT_MS = 10_000;

type LibraryResponse = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;

/** Adds a timeout and a configurable base URL, which the library's client lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
  constructor(
    private readonly baseUrl: string,
    ...credentials: ConstructorParameters<typeof AppStoreServerAPIClient>
  ) {
    super(...credentials);
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): LibraryResponse {
    const url = `${this.baseUrl}${path}?${query.toString()}`;
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    // The library declares node-fetch's response type, and reads only `ok`, `status` and `json`.
    return fetch(url, { method, body, headers, signal }) as unknown as LibraryResponse;
  }
}
