/** The Sign in with Apple REST API. */
export interface AppleAuthorization {
  /** Returns the refresh token, or `null` when Apple refuses `authorizationCode`. */
  exchangeCode: (authorizationCode: string) => Promise<string | null>;
  revokeToken: (refreshToken: string) => Promise<void>;
}
