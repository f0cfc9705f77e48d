import type { WidgetEntry } from '../src/widgets/widgetContent';

export const ITEM_URL = 'iou://items/1';

export function buildWidgetEntry(overrides: Partial<WidgetEntry> = {}): WidgetEntry {
  const link = { urgency: 'danger', url: ITEM_URL } as const;
  return {
    startsAt: 1000,
    direction: 'ltr',
    addLink: { label: 'Add', url: 'iou://quick-add' },
    small: {
      type: 'summary',
      heading: 'Sam · $60.00',
      dayCountText: '23',
      caption: 'days waiting',
      ...link,
    },
    medium: {
      type: 'list',
      heading: 'Follow up today · 1',
      rows: [{ name: 'Sam', detail: '$60.00', durationText: '23 days', ...link }],
      url: 'iou://',
    },
    lockScreen: { title: '1 to follow up', subtitle: 'Longest: 23 days', url: 'iou://' },
    ...overrides,
  };
}

export const WIDGET_MESSAGE = {
  type: 'message',
  heading: 'Today',
  icon: 'check',
  text: 'Nothing to follow up',
  url: 'iou://',
} as const;

/** Collects the values of every property named `key` in a layout tree, in drawing order. */
export function findPropertyValues(tree: unknown, key: string): unknown[] {
  if (typeof tree !== 'object' || tree === null) return [];
  return Object.entries(tree).flatMap(([name, value]) =>
    name === key && typeof value !== 'object' ? [value] : findPropertyValues(value, key),
  );
}
