import type { ReactNode } from 'react';
import { Button } from '../../../apps/mobile/src/components/Button';
import type {
  AppleSignIn,
  GoogleSignIn,
  SignInButtonProps,
} from '../../../apps/mobile/src/services/identity';
import { createApiClient } from '../../../apps/mobile/src/sync/apiClient';
import type { FakeEnvironment } from './fakeEnvironment';
import type { Choice, FakeOverlays } from './fakeOverlays';

const RAW_NONCE = 'development-nonce';
const NONCE_SHA_256 = '467be32c2a4cd62a20faeace51e9a32f8d2ed6a764a262f72b9955c45189d7c3';
const LAST_ACCOUNT_KEY = 'development/last-new-account';

interface FakeAccount {
  subject: string;
  hasDemoData: boolean;
}

function AppleButton({ onPress }: SignInButtonProps): ReactNode {
  return <Button label="Sign in with Apple" onPress={onPress} />;
}

function GoogleButton({ onPress }: SignInButtonProps): ReactNode {
  return <Button label="Sign in with Google" variant="surface" onPress={onPress} />;
}

/** An account chooser whose tokens the development server signs. */
export function createFakeIdentityProviders(
  { network, idGenerator, storage }: FakeEnvironment,
  overlays: FakeOverlays,
): { appleSignIn: AppleSignIn; googleSignIn: GoogleSignIn } {
  async function chooseAccount(): Promise<FakeAccount | null> {
    const lastSubject = (await storage.readValues([LAST_ACCOUNT_KEY]))[0]?.[1];
    const choices: Choice<FakeAccount | null>[] = [
      { label: 'New account', value: { subject: idGenerator.createId(), hasDemoData: false } },
      ...(lastSubject
        ? [{ label: 'Previous account', value: { subject: lastSubject, hasDemoData: false } }]
        : []),
      { label: 'Demo account', value: { subject: 'demo', hasDemoData: true } },
      { label: 'Cancel', value: null },
    ];
    const account = await overlays.requestChoice('Choose an account', choices);
    if (account && !account.hasDemoData)
      await storage.writeValues([[LAST_ACCOUNT_KEY, account.subject]]);
    return account;
  }

  async function requestIdentityToken(
    provider: 'apple' | 'google',
  ): Promise<{ identityToken: string } | null> {
    const account = await chooseAccount();
    if (!account) return null;
    const body = { provider, ...account, nonce: NONCE_SHA_256 };
    const result = await createApiClient(network).request<{ identityToken: string }>(
      'POST',
      '/dev/identity-token',
      { body },
    );
    if (!result.isOk) throw new Error(`POST /dev/identity-token failed with code "${result.code}"`);
    return result.data;
  }

  return {
    googleSignIn: {
      SignInButton: GoogleButton,
      requestCredential: () => requestIdentityToken('google'),
    },
    appleSignIn: {
      SignInButton: AppleButton,
      async requestCredential() {
        const token = await requestIdentityToken('apple');
        return (
          token && {
            ...token,
            authorizationCode: 'development-code',
            rawNonce: RAW_NONCE,
            displayName: 'Aisha Khan',
          }
        );
      },
    },
  };
}
