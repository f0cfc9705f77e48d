import type { StreamMessage } from '@iou/core';
import type { Response } from 'express';
import type { Session } from '../../accounts/sessions';
import { loadSessionVersions } from '../../accounts/sessionVersions';
import type { UserNotification } from '../../database/userNotifications';
import { HttpError } from '../../http/httpError';
import type { Services } from '../../services/services';
import { createNotificationListener } from './notificationListener';

const DEFAULT_OPTIONS = {
  /** Below the idle timeout of common reverse proxies. */
  heartbeatIntervalMs: 25_000,
  maxCountPerUser: 20,
  maxCountPerProcess: 15_000,
};
const RETRY_HEADERS = { 'Retry-After': '30' };

interface EventStream extends Session {
  response: Response;
}

export interface EventStreams {
  open: (session: Session, response: Response) => Promise<void>;
  close: () => Promise<void>;
}

/** Drops a client that has stopped reading, whose messages would pile up in memory. */
function sendMessage({ response }: EventStream, message: StreamMessage): void {
  if (response.writableNeedDrain) response.destroy();
  else if (!response.writableEnded) response.write(`data: ${JSON.stringify(message)}\n\n`);
}

export function createEventStreams(services: Services, options = DEFAULT_OPTIONS): EventStreams {
  const allStreams = new Set<EventStream>();
  const streamsByUserId = new Map<string, Set<EventStream>>();
  let isClosed = false;

  function deliverNotification(notification: UserNotification): void {
    for (const stream of streamsByUserId.get(notification.userId) ?? []) {
      if (notification.type === 'changed') {
        sendMessage(stream, notification.message);
      } else if (notification.sessionId === null || notification.sessionId === stream.sessionId) {
        stream.response.end();
      }
    }
  }

  /** Each client then reconnects and pulls, which covers the notifications that were lost. */
  function endAllStreams(): void {
    for (const { response } of allStreams) response.end();
  }

  /** Reads the database, so that a write or a revocation whose notification was lost still arrives. */
  async function sendHeartbeats(): Promise<void> {
    const streams = [...allStreams];
    if (streams.length === 0) return;
    const versions = await loadSessionVersions(services, streams);
    for (const [index, stream] of streams.entries()) {
      const version = versions[index] ?? null;
      if (version === null) stream.response.end();
      else sendMessage(stream, { version, events: [] });
    }
  }

  function requireCapacity(userId: string): void {
    const { maxCountPerUser, maxCountPerProcess } = options;
    if (isClosed) throw new HttpError(503, 'shutting_down', 'The server is shutting down');
    if (allStreams.size >= maxCountPerProcess) {
      const message = `The limit is ${maxCountPerProcess} open streams per server process`;
      throw new HttpError(503, 'too_many_streams', message, RETRY_HEADERS);
    }
    if ((streamsByUserId.get(userId)?.size ?? 0) >= maxCountPerUser) {
      const message = `The limit is ${maxCountPerUser} open streams per account`;
      throw new HttpError(429, 'too_many_streams', message, RETRY_HEADERS);
    }
  }

  function addStream(stream: EventStream): void {
    const userStreams = streamsByUserId.get(stream.userId) ?? new Set();
    streamsByUserId.set(stream.userId, userStreams.add(stream));
    allStreams.add(stream);
    stream.response.once('close', () => {
      allStreams.delete(stream);
      userStreams.delete(stream);
      if (userStreams.size === 0) streamsByUserId.delete(stream.userId);
    });
  }

  const listener = createNotificationListener(services, {
    onNotification: deliverNotification,
    onDisconnect: endAllStreams,
  });
  const heartbeatTimer = setInterval(() => {
    sendHeartbeats().catch((error: unknown) => {
      services.logger.warn({ err: error }, 'heartbeat failed');
      endAllStreams();
    });
  }, options.heartbeatIntervalMs);

  return {
    async open(session, response) {
      if (!isClosed) await listener.connect();
      requireCapacity(session.userId);
      if (response.closed) return;
      addStream({ ...session, response });
      response.writeHead(200, { 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
      response.write(': connected\n\n');
    },
    async close() {
      isClosed = true;
      clearInterval(heartbeatTimer);
      endAllStreams();
      await listener.close();
    },
  };
}
