import { useStore } from 'zustand';
import { useAttachmentStore } from '../../attachments/AttachmentProvider';
import { getPendingFiles } from '../../attachments/attachmentState';
import { useLocalState } from '../../state/useLocalState';

/** The user actions and photos that exist only on this device. */
export function useUnsyncedChangeCount(): number {
  const files = useStore(useAttachmentStore().state, (state) => state.files);
  return useLocalState(
    ({ outbox, dataset }) => outbox.length + getPendingFiles(files, dataset).length,
  );
}
