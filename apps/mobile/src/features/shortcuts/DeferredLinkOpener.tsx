import { resolveAppUrl } from '@iou/core';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '../../state/contexts';

/** The router drops a link that arrives while signed out. This opens it after the sign-in. */
export function DeferredLinkOpener(): null {
  const session = useSession();
  const isSignedIn = useStore(session.state, ({ status }) => status === 'signedIn');
  const deferredPath = useRef<string | null>(null);

  useEffect(() => {
    function deferUrl(url: string | null | undefined): void {
      const path = resolveAppUrl(url ?? '');
      if (path && session.state.getState().status !== 'signedIn') deferredPath.current = path;
    }
    void Linking.getInitialURL().then(deferUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => deferUrl(url));
    return () => subscription.remove();
  }, [session]);

  useEffect(() => {
    if (!isSignedIn || deferredPath.current === null) return;
    router.navigate(deferredPath.current);
    deferredPath.current = null;
  }, [isSignedIn]);
  return null;
}
