import { resolveAppUrl } from '@iou/core';

/** expo-router passes each URL that opens the app, or its own initial route path, as `path`. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith('/') ? path : resolveAppUrl(path);
}
