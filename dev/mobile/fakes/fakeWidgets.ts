import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Widgets } from '../../../apps/mobile/src/services/widgets';
import type { WidgetEntry } from '../../../apps/mobile/src/widgets/widgetContent';

interface FakeWidgets extends Widgets {
  state: StoreApi<{ entries: readonly WidgetEntry[] }>;
}

export function createFakeWidgets(): FakeWidgets {
  const state = createStore<{ entries: readonly WidgetEntry[] }>(() => ({ entries: [] }));
  return {
    state,
    setTimeline(entries) {
      state.setState({ entries });
      return Promise.resolve();
    },
  };
}
