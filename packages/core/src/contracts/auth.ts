import * as v from 'valibot';
import { MAX_LENGTHS } from './limits';
import { buildTextSchema, currencySchema, localeSchema, timeZoneSchema } from './primitives';

export type AuthProvider = 'apple' | 'google' | 'email';

/** The device's settings, which become the profile when the sign-in creates the account. */
export const profileDefaultsSchema = v.object({
  locale: localeSchema,
  defaultCurrency: currencySchema,
  timeZone: timeZoneSchema,
});
export type ProfileDefaults = v.InferOutput<typeof profileDefaultsSchema>;

const credentialSchema = buildTextSchema(1, 8192);

export const appleSignInRequestSchema = v.object({
  identityToken: credentialSchema,
  authorizationCode: credentialSchema,
  /** The token's `nonce` claim is the hexadecimal SHA-256 of this value. */
  rawNonce: credentialSchema,
  /** Apple supplies the name only at the first authorization, outside the token. */
  displayName: v.nullable(buildTextSchema(0, MAX_LENGTHS.displayName)),
  profileDefaults: profileDefaultsSchema,
});
export type AppleSignInRequest = v.InferOutput<typeof appleSignInRequestSchema>;

export const googleSignInRequestSchema = v.object({
  identityToken: credentialSchema,
  profileDefaults: profileDefaultsSchema,
});
export type GoogleSignInRequest = v.InferOutput<typeof googleSignInRequestSchema>;

export interface SignInResponse {
  sessionToken: string;
  userId: string;
  provider: AuthProvider;
  /** The provider's id of the person. */
  subject: string;
  email: string | null;
}
