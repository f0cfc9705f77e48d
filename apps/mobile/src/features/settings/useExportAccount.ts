import { buildAccountExport } from '@iou/core';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { useToday } from '../../state/useLocalState';
import { useShareFile } from '../../state/useShareFile';

/** Reads the device's copy of the data, so it works offline and on every tier. */
export function useExportAccount(): () => Promise<void> {
  const { clock } = useServices();
  const { store, provider, email } = useAccount();
  const today = useToday();
  const shareFile = useShareFile();
  return () => {
    const { dataset } = store.state.getState();
    const content = buildAccountExport(dataset, { provider, email }, clock.getTime());
    return shareFile({ name: `iou-${today}.json`, mimeType: 'application/json', content });
  };
}
