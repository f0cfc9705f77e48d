import { createHash } from 'node:crypto';
import type { AppleSignInRequest, GoogleSignInRequest } from '@iou/core';
import jwt from 'jsonwebtoken';
import * as v from 'valibot';
import type { Identity } from '../../accounts/signIn';
import { HttpError } from '../../http/httpError';
import type { IdentityProvider } from '../../services/identityKeys';
import type { Services } from '../../services/services';

const ISSUERS: Record<IdentityProvider, [string, ...string[]]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

/** Requires `exp`, because jsonwebtoken accepts a token without it. */
const claimsSchema = v.object({
  sub: v.pipe(v.string(), v.nonEmpty()),
  exp: v.number(),
  email: v.optional(v.string()),
  name: v.optional(v.string()),
  nonce: v.optional(v.string()),
});
type Claims = v.InferOutput<typeof claimsSchema>;

function buildIdentityError(message: string): HttpError {
  return new HttpError(401, 'invalid_identity', message);
}

function readKeyId(token: string): string {
  try {
    return v.parse(v.string(), jwt.decode(token, { complete: true })?.header.kid);
  } catch {
    throw buildIdentityError('identityToken is not a JWT with a key id');
  }
}

async function verifyIdentityToken(
  { identityKeys, settings, clock }: Services,
  provider: IdentityProvider,
  token: string,
): Promise<Claims> {
  const publicKey = await identityKeys.findPublicKey(provider, readKeyId(token));
  if (publicKey === null) throw buildIdentityError('identityToken has an unknown key id');
  try {
    const payload = jwt.verify(token, publicKey, {
      algorithms: ['RS256'],
      issuer: ISSUERS[provider],
      audience: [settings.identityAudiences[provider]],
      clockTimestamp: clock.getTime() / 1000,
    });
    return v.parse(claimsSchema, payload);
  } catch {
    throw buildIdentityError('identityToken has an invalid signature, issuer, audience or expiry');
  }
}

export async function verifyGoogleIdentity(
  services: Services,
  request: GoogleSignInRequest,
): Promise<Identity> {
  const claims = await verifyIdentityToken(services, 'google', request.identityToken);
  return {
    provider: 'google',
    subject: claims.sub,
    email: claims.email ?? null,
    displayName: claims.name ?? '',
  };
}

/** Also obtains the refresh token, which account deletion must revoke. */
export async function verifyAppleIdentity(
  services: Services,
  request: AppleSignInRequest,
): Promise<Identity> {
  const claims = await verifyIdentityToken(services, 'apple', request.identityToken);
  if (claims.nonce !== createHash('sha256').update(request.rawNonce).digest('hex')) {
    throw buildIdentityError('rawNonce does not match the nonce of identityToken');
  }
  const refreshToken = await services.appleAuthorization.exchangeCode(request.authorizationCode);
  if (refreshToken === null) throw buildIdentityError('authorizationCode is expired or used');
  return {
    provider: 'apple',
    subject: claims.sub,
    email: claims.email ?? null,
    displayName: request.displayName ?? '',
    appleRefreshToken: refreshToken,
  };
}
