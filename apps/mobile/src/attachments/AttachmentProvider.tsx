import { useEffect, useMemo, type ReactNode } from 'react';
import { createRequiredContext } from '../services/createRequiredContext';
import { useServices } from '../services/useServices';
import { useAccount, useSession } from '../state/contexts';
import { createAttachmentStore, type AttachmentStore } from './attachmentStore';

const [StoreProvider, useAttachmentStore] =
  createRequiredContext<AttachmentStore>('AttachmentProvider');
export { useAttachmentStore };

/** Uploads the signed-in user's pending photos, whichever screen is open. */
export function AttachmentProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const session = useSession();
  const account = useAccount();
  const attachmentStore = useMemo(
    () => createAttachmentStore(services, session, account),
    [services, session, account],
  );
  useEffect(() => attachmentStore.startFileSync(), [attachmentStore]);
  return <StoreProvider value={attachmentStore}>{children}</StoreProvider>;
}
