import { useLingui } from '@lingui/react/macro';
import { useAttachmentStore } from '../../attachments/AttachmentProvider';
import type { Photo } from '../../attachments/attachmentState';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { useCommitAction } from '../../state/useCommitAction';

/** The returned function asks first, and resolves to true when the photo is deleted. */
export function useDeletePhoto(): (photo: Photo) => Promise<boolean> {
  const { t } = useLingui();
  const { dialogs } = useServices();
  const { store } = useAccount();
  const { discardPhoto } = useAttachmentStore();
  const commitAction = useCommitAction();

  return async ({ id, itemId }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t`Delete this photo?`,
      message: t`It will be removed from all your devices.`,
      confirmLabel: t`Delete`,
      cancelLabel: t`Cancel`,
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    if (!store.state.getState().dataset.items.has(itemId)) {
      discardPhoto(id);
      return true;
    }
    // A pending photo gets a tombstone too, because its upload may be in progress.
    return commitAction(() => [{ type: 'deleteAttachment', itemId, attachmentId: id }], {
      confirmation: t`Photo deleted`,
    });
  };
}
