import jwt from 'jsonwebtoken';
import * as v from 'valibot';
import { pemSchema, requiredTextSchema, type Configuration } from '../configuration';
import type { AppleAuthorization } from '../services/appleAuthorization';

const APPLE_ID_URL = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;

export const appleAuthorizationVariables = {
  APPLE_BUNDLE_ID: requiredTextSchema,
  APPLE_TEAM_ID: requiredTextSchema,
  APPLE_SIGN_IN_KEY_ID: requiredTextSchema,
  APPLE_SIGN_IN_PRIVATE_KEY: pemSchema,
};

const tokenResponseSchema = v.object({ refresh_token: v.string() });
const errorResponseSchema = v.object({ error: v.string() });

export function createAppleRestAuthorization(
  configuration: Configuration<typeof appleAuthorizationVariables>,
  baseUrl = APPLE_ID_URL,
): AppleAuthorization {
  function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = jwt.sign({}, configuration.APPLE_SIGN_IN_PRIVATE_KEY, {
      algorithm: 'ES256',
      keyid: configuration.APPLE_SIGN_IN_KEY_ID,
      issuer: configuration.APPLE_TEAM_ID,
      subject: configuration.APPLE_BUNDLE_ID,
      audience: APPLE_ID_URL,
      expiresIn: '5m',
    });
    const credentials = { client_id: configuration.APPLE_BUNDLE_ID, client_secret: clientSecret };
    return fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    async exchangeCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      const body = await response.json();
      if (response.ok) return v.parse(tokenResponseSchema, body).refresh_token;
      const { error } = v.parse(errorResponseSchema, body);
      if (error === 'invalid_grant') return null;
      throw new Error(`Apple's /auth/token returned status ${response.status} and "${error}"`);
    },
    async revokeToken(token) {
      const response = await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      if (!response.ok) throw new Error(`Apple's /auth/revoke returned status ${response.status}`);
    },
  };
}
