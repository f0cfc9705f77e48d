import type { StreamMessage } from '@iou/core';
import type { Response } from 'express';
import type { Session } from '../../accounts/sessions';
import type { UserNotification } from '../../database/userNotifications';
import { HttpError } from '../../http/httpError';
import type { Services } from '../../services/services';
import { createNotificationListener } from './notificationListener';

/** Below the idle timeout of common reverse proxies. */
const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_STREAM_COUNT_PER_USER = 20;

interface EventStream {
  sessionId: string;
  response: Response;
}

export interface EventStreams {
  open: (session: Session, response: Response) => Promise<void>;
  close: () => Promise<void>;
}

function writeToStream({ response }: EventStream, text: string): void {
  if (!response.writableEnded) response.write(text);
}

function formatMessage(message: StreamMessage): string {
  return `data: ${JSON.stringify(message)}\n\n`;
}

export function createEventStreams(services: Services): EventStreams {
  const streamsByUserId = new Map<string, Set<EventStream>>();
  const getAllStreams = (): EventStream[] =>
    [...streamsByUserId.values()].flatMap((set) => [...set]);

  function deliver(notification: UserNotification): void {
    for (const stream of streamsByUserId.get(notification.userId) ?? []) {
      if (notification.type === 'changed') {
        writeToStream(stream, formatMessage(notification.message));
      } else if (notification.sessionId === null || notification.sessionId === stream.sessionId) {
        stream.response.end();
      }
    }
  }

  /** Each client then reconnects and pulls, which covers the notifications that were lost. */
  function endAllStreams(): void {
    for (const stream of getAllStreams()) stream.response.end();
  }

  const listener = createNotificationListener(services, {
    onNotification: deliver,
    onDisconnect: endAllStreams,
  });
  const heartbeatTimer = setInterval(() => {
    for (const stream of getAllStreams()) writeToStream(stream, ': heartbeat\n\n');
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async open({ userId, sessionId }, response) {
      await listener.connect();
      if (response.closed) return;
      const streams = streamsByUserId.get(userId) ?? new Set();
      if (streams.size >= MAX_STREAM_COUNT_PER_USER) {
        const message = `The limit is ${MAX_STREAM_COUNT_PER_USER} open streams per account`;
        throw new HttpError(429, 'too_many_streams', message);
      }

      const stream = { sessionId, response };
      streamsByUserId.set(userId, streams.add(stream));
      response.once('close', () => {
        streams.delete(stream);
        if (streams.size === 0) streamsByUserId.delete(userId);
      });
      response.writeHead(200, { 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
      writeToStream(stream, ': connected\n\n');
    },
    async close() {
      clearInterval(heartbeatTimer);
      endAllStreams();
      await listener.close();
    },
  };
}
