import { useLingui } from '@lingui/react/macro';
import type { PickedContact } from '../services/contactPicker';
import { useServices } from '../services/useServices';

/** The returned function resolves to `null` after a cancellation, or after explaining a denial. */
export function useContactPicker(): () => Promise<PickedContact | null> {
  const { t } = useLingui();
  const { contactPicker, dialogs, urlOpener } = useServices();
  return async () => {
    try {
      return await contactPicker.pickContact();
    } catch {
      const shouldOpenSettings = await dialogs.requestConfirmation({
        title: t`Couldn’t read that contact`,
        message: t`Allow access to contacts in Settings, then try again.`,
        confirmLabel: t`Open Settings`,
        cancelLabel: t`Not now`,
      });
      if (shouldOpenSettings) await urlOpener.openAppSettings();
      return null;
    }
  };
}
