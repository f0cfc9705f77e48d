import type { LauncherShortcuts } from '../services/launcherShortcuts';

export function createExpoLauncherShortcuts(): LauncherShortcuts {
  return {};
}
