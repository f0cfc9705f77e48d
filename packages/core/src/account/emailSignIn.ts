import * as v from 'valibot';
import { localeSchema, profileDefaultsSchema } from '../contracts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** The limit of RFC 5321. */
const MAX_EMAIL_LENGTH = 254;

/** The output is in lower case, because it is the subject that identifies the account. */
const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail('Expected an email address'),
  v.regex(/\.[a-z][a-z\d-]+$/, 'Expected a domain with a top-level label'),
);

export function isEmailAddress(text: string): boolean {
  return v.is(emailSchema, text);
}

export const signInCodeRequestSchema = v.object({ email: emailSchema, locale: localeSchema });
export type SignInCodeRequest = v.InferOutput<typeof signInCodeRequestSchema>;

export const emailSignInRequestSchema = v.object({
  email: emailSchema,
  code: v.pipe(
    v.string(),
    v.digits('Expected only digits'),
    v.length(SIGN_IN_CODE_LENGTH, `Expected ${SIGN_IN_CODE_LENGTH} digits`),
  ),
  profileDefaults: profileDefaultsSchema,
});
export type EmailSignInRequest = v.InferOutput<typeof emailSignInRequestSchema>;
