import type { SignInResponse } from '@iou/core';
import { useRef, useState } from 'react';
import { useServices } from '../../services/useServices';
import { getProfileDefaults } from '../../session/profileDefaults';
import { useSession } from '../../state/contexts';
import { createApiClient } from '../../sync/apiClient';

type Provider = 'apple' | 'google';

type SignInState =
  { status: 'idle' | 'pending' } | { status: 'unreachable' | 'failed'; provider: Provider };

export function useProviderSignIn(): {
  state: SignInState;
  signIn: (provider: Provider) => Promise<void>;
} {
  const { appleSignIn, googleSignIn, network, localization, reportError } = useServices();
  const session = useSession();
  const [state, setState] = useState<SignInState>({ status: 'idle' });
  const isSigningIn = useRef(false);

  async function attemptSignIn(provider: Provider): Promise<SignInState> {
    const credential = await (
      provider === 'apple' ? appleSignIn : googleSignIn
    )?.requestCredential();
    if (!credential) return { status: 'idle' };

    setState({ status: 'pending' });
    const body = { ...credential, profileDefaults: getProfileDefaults(localization) };
    const result = await createApiClient(network).request<SignInResponse>(
      'POST',
      `/auth/${provider}`,
      { body },
    );
    if (!result.isOk)
      return { status: result.status === null ? 'unreachable' : 'failed', provider };
    await session.signIn(result.data);
    return { status: 'idle' };
  }

  async function signIn(provider: Provider): Promise<void> {
    if (isSigningIn.current) return;
    isSigningIn.current = true;
    try {
      setState(await attemptSignIn(provider));
    } catch (error) {
      reportError(error);
      setState({ status: 'failed', provider });
    }
    isSigningIn.current = false;
  }

  return { state, signIn };
}
