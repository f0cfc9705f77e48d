import pg from 'pg';
import { USER_NOTIFICATION_CHANNEL } from '../../database/notificationSender';
import type { UserNotification } from '../../database/userNotifications';
import type { Services } from '../../services/services';

interface NotificationHandlers {
  onNotification: (notification: UserNotification) => void;
  /** Notifications are lost from this call until the next `connect`. */
  onDisconnect: () => void;
}

export interface NotificationListener {
  /** Opens the `LISTEN` connection unless it is open. */
  connect: () => Promise<void>;
  close: () => Promise<void>;
}

export function createNotificationListener(
  { database, logger }: Services,
  handlers: NotificationHandlers,
): NotificationListener {
  let connection: { client: pg.Client; ready: Promise<void> } | null = null;

  async function startListening(client: pg.Client): Promise<void> {
    client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection lost'));
    client.on('notification', ({ payload = '' }) => {
      handlers.onNotification(JSON.parse(payload) as UserNotification);
    });
    client.on('end', () => {
      if (connection?.client === client) connection = null;
      handlers.onDisconnect();
    });
    try {
      await client.connect();
      await client.query(`listen ${USER_NOTIFICATION_CHANNEL}`);
    } catch (error) {
      connection = null;
      await client.end();
      throw error;
    }
  }

  return {
    connect() {
      if (!connection) {
        const client = new pg.Client(database.pool.options);
        connection = { client, ready: startListening(client) };
      }
      return connection.ready;
    },
    async close() {
      await connection?.client.end();
    },
  };
}
