import { generateKeyPairSync, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type {
  IdentityKeys,
  IdentityProvider,
} from '../../../apps/server/src/services/identityKeys';

export const FAKE_AUDIENCES: Record<IdentityProvider, string> = {
  apple: 'com.example.iou',
  google: 'iou.apps.googleusercontent.example',
};

const ISSUERS: Record<IdentityProvider, string> = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
};

export interface FakeIdentityProvider extends IdentityKeys {
  /** `claims` override the issuer, the audience and the expiry of a valid token. */
  signToken: (provider: IdentityProvider, claims: jwt.JwtPayload) => string;
}

/** Signs identity tokens that the production verification code checks. */
export function createFakeIdentityProvider(): FakeIdentityProvider {
  const keyId = randomUUID();
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const publicKeyPem = publicKey.export({ type: 'spki', format: 'pem' }).toString();
  return {
    findPublicKey: (_provider, id) => Promise.resolve(id === keyId ? publicKeyPem : null),
    signToken(provider, claims) {
      const exp = Math.floor(Date.now() / 1000) + 3600;
      const payload = { iss: ISSUERS[provider], aud: FAKE_AUDIENCES[provider], exp, ...claims };
      return jwt.sign(JSON.stringify(payload), privateKey, { algorithm: 'RS256', keyid: keyId });
    },
  };
}
