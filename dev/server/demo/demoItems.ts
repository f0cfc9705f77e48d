import type { ItemDraft, NudgeTone, Resolution } from '@iou/core';

/** All times are in days before today, so a negative value is in the future. */
export type DemoStep = { daysAgo: number } & (
  | { type: 'nudge'; tone: NudgeTone }
  | { type: 'payment'; amountMinorUnits: number }
  | { type: 'promise'; promisedDaysAgo: number }
  | { type: 'moreTime'; promisedDaysAgo: number }
  | { type: 'responded' }
  | { type: 'resolve'; resolution: Resolution }
);

export interface DemoItem extends Partial<ItemDraft> {
  personName: string;
  title: string;
  daysAgo: number;
  isClientWork?: boolean;
  steps?: DemoStep[];
}

export const OPEN_DEMO_ITEMS: DemoItem[] = [
  {
    personName: 'Sam Rivera',
    title: 'Concert tickets',
    amountMinorUnits: 100_00,
    contact: '+1 415 555 0132',
    daysAgo: 23,
    steps: [
      { daysAgo: 20, type: 'nudge', tone: 'friendly' },
      { daysAgo: 12, type: 'payment', amountMinorUnits: 40_00 },
      { daysAgo: 6, type: 'moreTime', promisedDaysAgo: 1 },
    ],
  },
  {
    personName: 'Priya Nair',
    title: 'Camera and 35 mm lens',
    kind: 'item',
    itemDescription: 'Fujifilm X-T4 with the charger and two batteries',
    daysAgo: 9,
    steps: [{ daysAgo: 4, type: 'nudge', tone: 'polite' }],
  },
  {
    personName: 'Northwind Air',
    title: 'Cancelled flight',
    kind: 'refund',
    amountMinorUnits: 249_99,
    notes: 'Booking reference K7Q2LM',
    daysAgo: 2,
  },
  {
    personName: 'Bilal Khan',
    title: 'Wedding gift share',
    amountMinorUnits: 12_500_00,
    currency: 'PKR',
    daysAgo: 5,
    steps: [{ daysAgo: 3, type: 'promise', promisedDaysAgo: -6 }],
  },
  {
    personName: 'Zara',
    title: 'Birthday dinner',
    direction: 'payable',
    amountMinorUnits: 40_00,
    daysAgo: 3,
    steps: [{ daysAgo: 3, type: 'promise', promisedDaysAgo: -4 }],
  },
  {
    personName: 'Maple Property',
    title: 'Lease renewal',
    kind: 'approval',
    daysAgo: 8,
    steps: [
      { daysAgo: 5, type: 'nudge', tone: 'professional' },
      { daysAgo: 1, type: 'responded' },
    ],
  },
  {
    personName: 'Harbor Studio',
    title: 'Invoice 114, brand refresh',
    amountMinorUnits: 1500_00,
    contact: 'accounts@harbor.example',
    isClientWork: true,
    daysAgo: 31,
    steps: [
      { daysAgo: 17, type: 'nudge', tone: 'professional' },
      { daysAgo: 5, type: 'payment', amountMinorUnits: 500_00 },
      { daysAgo: 5, type: 'promise', promisedDaysAgo: -9 },
    ],
  },
  {
    personName: 'Harbor Studio',
    title: 'Print costs',
    amountMinorUnits: 180_00,
    currency: 'EUR',
    contact: 'accounts@harbor.example',
    isClientWork: true,
    daysAgo: 1,
  },
];

/** `promisedAfterDays` and `resolvedAfterDays` count from the item's start. */
function buildResolvedItem(
  item: DemoItem,
  {
    resolvedAfterDays,
    promisedAfterDays,
  }: { resolvedAfterDays: number; promisedAfterDays?: number },
): DemoItem {
  const steps: DemoStep[] = [];
  if (promisedAfterDays !== undefined) {
    const promisedDaysAgo = item.daysAgo - promisedAfterDays;
    steps.push({ daysAgo: item.daysAgo - 1, type: 'promise', promisedDaysAgo });
  }
  steps.push({ daysAgo: item.daysAgo - resolvedAfterDays, type: 'resolve', resolution: 'settled' });
  return { ...item, steps };
}

const HARBOR_INVOICE = { personName: 'Harbor Studio', isClientWork: true };

export const RESOLVED_DEMO_ITEMS: DemoItem[] = [
  buildResolvedItem(
    { ...HARBOR_INVOICE, title: 'Invoice 108', amountMinorUnits: 750_00, daysAgo: 160 },
    { resolvedAfterDays: 14, promisedAfterDays: 15 },
  ),
  buildResolvedItem(
    { ...HARBOR_INVOICE, title: 'Invoice 109', amountMinorUnits: 1240_00, daysAgo: 131 },
    { resolvedAfterDays: 16, promisedAfterDays: 14 },
  ),
  buildResolvedItem(
    { ...HARBOR_INVOICE, title: 'Invoice 110', amountMinorUnits: 900_00, daysAgo: 98 },
    { resolvedAfterDays: 12, promisedAfterDays: 14 },
  ),
  buildResolvedItem(
    { ...HARBOR_INVOICE, title: 'Invoice 111', amountMinorUnits: 1520_00, daysAgo: 68 },
    { resolvedAfterDays: 13, promisedAfterDays: 14 },
  ),
  buildResolvedItem(
    { ...HARBOR_INVOICE, title: 'Invoice 112', amountMinorUnits: 1980_00, daysAgo: 40 },
    { resolvedAfterDays: 14, promisedAfterDays: 14 },
  ),
  buildResolvedItem(
    { personName: 'Diego Mora', title: 'Groceries', amountMinorUnits: 62_40, daysAgo: 90 },
    { resolvedAfterDays: 3 },
  ),
  buildResolvedItem(
    { personName: 'Diego Mora', title: 'Ski pass', amountMinorUnits: 120_00, daysAgo: 27 },
    { resolvedAfterDays: 5, promisedAfterDays: 7 },
  ),
  buildResolvedItem(
    { personName: 'Priya Nair', title: 'Ladder', kind: 'item', daysAgo: 82 },
    { resolvedAfterDays: 61, promisedAfterDays: 30 },
  ),
  buildResolvedItem(
    { personName: 'Sam Rivera', title: 'Camping stove', kind: 'item', daysAgo: 35 },
    { resolvedAfterDays: 11 },
  ),
  buildResolvedItem(
    { personName: 'Oak & Pine', title: 'Desk lamp', kind: 'delivery', daysAgo: 16 },
    { resolvedAfterDays: 8, promisedAfterDays: 9 },
  ),
  {
    personName: 'Leo Martin',
    title: 'Coffee',
    amountMinorUnits: 9_50,
    daysAgo: 58,
    steps: [{ daysAgo: 44, type: 'resolve', resolution: 'forgiven' }],
  },
];
