import { useLingui } from '@lingui/react/macro';
import type { SharedFile } from '../services/sharing';
import { useServices } from '../services/useServices';

/** Opens the share sheet with a file, and shows a failure to write or share it. */
export function useShareFile(): (file: SharedFile) => Promise<void> {
  const { t } = useLingui();
  const { shareSheet, toaster, reportError } = useServices();
  return async (file) => {
    try {
      await shareSheet.shareFile(file);
    } catch (error) {
      reportError(error);
      toaster.showError(t`Couldn’t export. Free up space and try again.`);
    }
  };
}
