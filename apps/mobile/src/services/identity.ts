import type { AppleSignInRequest, GoogleSignInRequest } from '@iou/core';
import type { ComponentType } from 'react';

export interface SignInButtonProps {
  onPress: () => void;
}

export interface IdentityProvider<Request> {
  /** The provider's own branded button. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Resolves to `null` when the user cancels. */
  requestCredential: () => Promise<Omit<Request, 'profileDefaults'> | null>;
}

export type AppleSignIn = IdentityProvider<AppleSignInRequest>;
export type GoogleSignIn = IdentityProvider<GoogleSignInRequest>;
