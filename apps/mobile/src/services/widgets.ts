import type { WidgetEntry } from '../widgets/widgetContent';

export interface Widgets {
  /** Replaces the content of all widgets. `entries` are ordered by time, and the first shows at once. */
  setTimeline(entries: readonly WidgetEntry[]): Promise<void>;
}
