import type { Widgets } from '../services/widgets';

export function createNativeWidgets(): Widgets {
  return {};
}
