import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { createRequiredContext } from '../services/createRequiredContext';
import { useServices } from '../services/useServices';
import { parseStoredJson } from '../store/parseStoredJson';
import { DEVICE_KEY_PREFIX } from '../store/storageKeys';

const PREFERENCES_KEY = `${DEVICE_KEY_PREFIX}preferences`;

const preferencesSchema = v.object({
  appearance: v.picklist(['system', 'light', 'dark']),
  /** `null` selects all workspaces. */
  selectedWorkspaceId: v.nullable(v.string()),
});

/** Settings of this device, which do not sync. */
type Preferences = v.InferOutput<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', selectedWorkspaceId: null };

interface PreferencesContext extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const [Provider, usePreferences] = createRequiredContext<PreferencesContext>('PreferencesProvider');
export { usePreferences };

/** Renders nothing until the stored preferences are read. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage, reportError } = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    storage.readValues([PREFERENCES_KEY]).then(
      ([entry]) =>
        setPreferences(parseStoredJson(preferencesSchema, entry?.[1]) ?? DEFAULT_PREFERENCES),
      (error: unknown) => {
        reportError(error);
        setPreferences(DEFAULT_PREFERENCES);
      },
    );
  }, [storage, reportError]);

  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) => {
      const updated = { ...DEFAULT_PREFERENCES, ...preferences, ...changes };
      setPreferences(updated);
      storage.writeValues([[PREFERENCES_KEY, JSON.stringify(updated)]]).catch(reportError);
    },
    [preferences, storage, reportError],
  );
  const context = useMemo(
    () => preferences && { ...preferences, updatePreferences },
    [preferences, updatePreferences],
  );
  return context && <Provider value={context}>{children}</Provider>;
}
