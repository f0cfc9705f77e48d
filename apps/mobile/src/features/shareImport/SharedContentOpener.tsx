import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/useServices';
import { useSession } from '../../state/contexts';

/** Opens Share Import for content from another app, at once or after the sign-in. */
export function SharedContentOpener(): null {
  const { t } = useLingui();
  const { shareInbox, toaster } = useServices();
  const isSignedIn = useStore(useSession().state, ({ status }) => status === 'signedIn');
  const showSignInNotice = useEffectEvent(() =>
    toaster.showSuccess(t`Received. Sign in to add it.`),
  );

  useEffect(() => {
    function openSharedContent(): void {
      if (shareInbox.getContent() === null) return;
      if (isSignedIn) router.navigate('/share-import');
      else showSignInNotice();
    }
    openSharedContent();
    return shareInbox.subscribe(openSharedContent);
  }, [shareInbox, isSignedIn]);
  return null;
}
