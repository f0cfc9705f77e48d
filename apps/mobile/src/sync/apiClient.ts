import type { ErrorResponse } from '@iou/core';
import type { HttpResponse, Network } from '../services/network';
import { readRetryAfterMs } from './backoff';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface ApiFailure {
  isOk: false;
  /** `null` when no complete response arrived. */
  status: number | null;
  /** The server's error code, or else `network_failure`, `timeout` or `unexpected_response`. */
  code: string;
  /** From the `Retry-After` header of a 429 or 503 response. */
  retryAfterMs?: number;
}

export type ApiResult<Data> = { isOk: true; data: Data } | ApiFailure;

interface RequestOptions {
  body?: unknown;
  timeoutMs?: number;
}

export interface ApiClient {
  baseUrl: string;
  /** The `Authorization` header, for uploads and images that do not go through `request`. */
  authorizationHeaders: Record<string, string>;
  /** Sends and receives JSON, and never rejects. `data` is `null` for status 204. */
  request: <Data = null>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    options?: RequestOptions,
  ) => Promise<ApiResult<Data>>;
}

export type SessionRefusalCode = 'invalid_session' | 'account_deleted';

export function isSessionRefusal(code: string): code is SessionRefusalCode {
  return code === 'invalid_session' || code === 'account_deleted';
}

export interface ApiCredentials {
  sessionToken: string;
  onSessionRefused?: (code: SessionRefusalCode) => void;
}

/** A reverse proxy's error page is not JSON. */
async function readErrorCode(response: HttpResponse): Promise<string> {
  try {
    return ((await response.json()) as ErrorResponse).error.code;
  } catch {
    return 'unexpected_response';
  }
}

export function createApiClient(network: Network, credentials?: ApiCredentials): ApiClient {
  const authorizationHeaders: Record<string, string> = credentials
    ? { Authorization: `Bearer ${credentials.sessionToken}` }
    : {};

  async function request<Data>(
    method: string,
    path: string,
    { body, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<ApiResult<Data>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await network.fetch(`${network.apiUrl}${path}`, {
        method,
        headers: { ...authorizationHeaders, 'Content-Type': 'application/json' },
        body: body === undefined ? undefined : JSON.stringify(body),
        signal: controller.signal,
      });
      if (response.ok) {
        return {
          isOk: true,
          data: (response.status === 204 ? null : await response.json()) as Data,
        };
      }
      const code = await readErrorCode(response);
      if (isSessionRefusal(code)) credentials?.onSessionRefused?.(code);
      const retryAfterMs = readRetryAfterMs(response);
      return { isOk: false, status: response.status, code, retryAfterMs };
    } catch {
      const code = controller.signal.aborted ? 'timeout' : 'network_failure';
      return { isOk: false, status: null, code };
    } finally {
      clearTimeout(timer);
    }
  }

  return { baseUrl: network.apiUrl, authorizationHeaders, request };
}
