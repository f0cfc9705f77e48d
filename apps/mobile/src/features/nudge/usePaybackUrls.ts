import type { NudgedItems, TitledUrl } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { getPaybackUrl } from '../../paybackLinks/getPaybackUrl';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { useIsOnline } from '../../state/useIsOnline';

/**
 * The returned function resolves to one URL for each item, or to none while offline. After a
 * failure it asks whether to continue without URLs, and resolves to `null` if not.
 */
export function usePaybackUrls(): (items: NudgedItems) => Promise<TitledUrl[] | null> {
  const { t } = useLingui();
  const services = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();

  return async (items) => {
    if (!isOnline) return [];
    const results = await Promise.all(
      items.map(async ({ id, title }) => {
        const result = await getPaybackUrl(services, account, id);
        return result.isOk ? { title, url: result.url } : null;
      }),
    );
    if (results.every((result) => result !== null)) return results;

    const shouldContinue = await services.dialogs.requestConfirmation({
      title: t`Couldn’t add the payback link`,
      message: t`You can use the message without it, or try again in a moment.`,
      confirmLabel: t`Continue without link`,
      cancelLabel: t`Cancel`,
    });
    return shouldContinue ? [] : null;
  };
}
