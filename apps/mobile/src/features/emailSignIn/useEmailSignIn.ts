import type { EmailSignInRequest, SignInCodeRequest, SignInResponse } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { getProfileDefaults } from '../../session/profileDefaults';
import { useSession } from '../../state/contexts';
import { createApiClient, type ApiFailure } from '../../sync/apiClient';

export interface SignInFailure {
  code: string;
  message: string;
}

/** Each function resolves to `null` on success. */
interface EmailSignIn {
  requestCode: (email: string) => Promise<SignInFailure | null>;
  submitCode: (email: string, code: string) => Promise<SignInFailure | null>;
}

export function useEmailSignIn(): EmailSignIn {
  const { t } = useLingui();
  const { locale } = useLanguage();
  const { network, localization, connectivity, reportError } = useServices();
  const session = useSession();
  const api = createApiClient(network);

  function describeFailure({ status, code }: ApiFailure): string {
    if (code === 'code_incorrect') return t`That code isn’t right. Check the newest email.`;
    if (code === 'code_expired') return t`That code no longer works. Send a new one.`;
    if (code === 'rate_limited') return t`Too many attempts. Try again later.`;
    if (status !== null) return t`Couldn’t sign you in.`;
    return connectivity.getValue() ? t`Couldn’t reach the server.` : t`Connect to sign in.`;
  }

  return {
    async requestCode(email) {
      const body: SignInCodeRequest = { email, locale };
      const result = await api.request('POST', '/auth/email/code', { body });
      return result.isOk ? null : { code: result.code, message: describeFailure(result) };
    },
    async submitCode(email, code) {
      const profileDefaults = getProfileDefaults(localization);
      const body: EmailSignInRequest = { email, code, profileDefaults };
      const result = await api.request<SignInResponse>('POST', '/auth/email', { body });
      if (!result.isOk) return { code: result.code, message: describeFailure(result) };
      try {
        await session.signIn(result.data);
        return null;
      } catch (error) {
        reportError(error);
        return { code: 'storage_failure', message: t`Couldn’t open your data on this phone.` };
      }
    },
  };
}
