import jwks from 'jwks-rsa';
import type { IdentityKeys, IdentityProvider } from '../services/identityKeys';

const KEY_SET_URLS: Record<IdentityProvider, string> = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};
const REQUEST_TIMEOUT_MS = 10_000;

export function createJwksIdentityKeys(keySetUrls = KEY_SET_URLS): IdentityKeys {
  const clients = {
    apple: jwks({ jwksUri: keySetUrls.apple, timeout: REQUEST_TIMEOUT_MS }),
    google: jwks({ jwksUri: keySetUrls.google, timeout: REQUEST_TIMEOUT_MS }),
  };
  return {
    async findPublicKey(provider, keyId) {
      try {
        const key = await clients[provider].getSigningKey(keyId);
        return key.getPublicKey();
      } catch (error) {
        if (error instanceof jwks.SigningKeyNotFoundError) return null;
        throw error;
      }
    },
  };
}
