import type { Logger } from 'pino';
import type { AppleAuthorization } from '../../../apps/server/src/services/appleAuthorization';

export function createFakeAppleAuthorization(logger: Logger): AppleAuthorization {
  return {
    exchangeCode: (code) => Promise.resolve(`refresh-token-for-${code}`),
    revokeToken() {
      logger.info('fake Apple refresh token revoked');
      return Promise.resolve();
    },
  };
}
