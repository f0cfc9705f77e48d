import type { Session } from '../../accounts/sessions';
import { notifyUser } from '../../database/userNotifications';
import type { Services } from '../../services/services';

export async function revokeSession(services: Services, session: Session): Promise<void> {
  await services.database.kysely
    .deleteFrom('sessions')
    .where('userId', '=', session.userId)
    .where('id', '=', session.sessionId)
    .execute();
  notifyUser(services, { type: 'revoked', ...session });
}
