export type IdentityProvider = 'apple' | 'google';

/** The keys with which the identity providers sign their tokens. */
export interface IdentityKeys {
  /** Returns a PEM public key, or `null` when `provider` publishes none with `keyId`. */
  findPublicKey: (provider: IdentityProvider, keyId: string) => Promise<string | null>;
}
