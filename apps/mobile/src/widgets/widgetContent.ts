import type { TextDirection, Timestamp, Urgency } from '@iou/core';

// iOS stores these values in a property list, so none may be `null` or `undefined`.

export interface WidgetMessage {
  type: 'message';
  heading: string;
  icon: 'check' | 'hourglass';
  text: string;
  url: string;
}

export interface WidgetSummary {
  type: 'summary';
  heading: string;
  dayCountText: string;
  caption: string;
  urgency: Urgency;
  url: string;
}

export interface WidgetRow {
  name: string;
  detail: string;
  durationText: string;
  urgency: Urgency;
  url: string;
}

export interface WidgetList {
  type: 'list';
  heading: string;
  rows: WidgetRow[];
  url: string;
}

export interface WidgetLink {
  label: string;
  url: string;
}

/** Anyone who holds the phone can read it, so it has no names or amounts. */
export interface LockScreenContent {
  title: string;
  subtitle: string;
  url: string;
}

/** Translated and formatted, because the layouts run outside the app. */
export interface WidgetEntry {
  startsAt: Timestamp;
  direction: TextDirection;
  addLink: WidgetLink;
  small: WidgetSummary | WidgetMessage;
  medium: WidgetList | WidgetMessage;
  lockScreen: LockScreenContent;
}

/** Falls back to the first entry when the device's clock was set back. */
export function findCurrentEntry(
  entries: readonly WidgetEntry[],
  now: Timestamp,
): WidgetEntry | undefined {
  return entries.filter(({ startsAt }) => startsAt <= now).at(-1) ?? entries[0];
}
