import type { StreamMessage } from '@iou/core';
import { createParser } from 'eventsource-parser';
import type { Unsubscribe } from '../services/device';
import type { Network } from '../services/network';
import type { ApiClient } from './apiClient';
import { getRetryDelayMs, readRetryAfterMs } from './backoff';

/** The server sends a heartbeat every 25 s, so a longer silence means a dead connection. */
const IDLE_TIMEOUT_MS = 60_000;

interface StreamHandlers {
  /** Messages may have been missed before this call. */
  onConnect: () => void;
  onUnauthorized: () => void;
  onMessage: (message: StreamMessage) => void;
}

/** Keeps the server's event stream open, reconnecting with backoff, until unsubscribed. */
export function openEventStream(
  network: Network,
  api: ApiClient,
  handlers: StreamHandlers,
): Unsubscribe {
  let controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(callback, delayMs);
  }

  /** Resolves to the delay that a refusal asks for, if any. */
  async function readStream(): Promise<number | undefined> {
    controller = new AbortController();
    setTimer(() => controller.abort(), IDLE_TIMEOUT_MS);
    const response = await network.fetch(`${api.baseUrl}/sync/events`, {
      method: 'GET',
      headers: { ...api.authorizationHeaders, Accept: 'text/event-stream' },
      signal: controller.signal,
    });
    if (response.status === 401) handlers.onUnauthorized();
    if (!response.ok || !response.body) return readRetryAfterMs(response);
    handlers.onConnect();

    const parser = createParser({
      onEvent({ data }) {
        // Not at the connection, or a stream that ends at once would reconnect without backoff.
        failureCount = 0;
        handlers.onMessage(JSON.parse(data) as StreamMessage);
      },
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      setTimer(() => controller.abort(), IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
    return undefined;
  }

  function scheduleReconnection(retryAfterMs?: number): void {
    controller.abort();
    failureCount += 1;
    setTimer(openConnection, getRetryDelayMs(failureCount, retryAfterMs));
  }

  /** A stream that ends and a stream that fails need the same response. */
  function openConnection(): void {
    readStream().then(scheduleReconnection, () => scheduleReconnection());
  }

  openConnection();
  return () => {
    isClosed = true;
    clearTimeout(timer);
    controller.abort();
  };
}
