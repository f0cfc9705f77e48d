import * as v from 'valibot';
import { MAX_LENGTHS } from './limits';
import {
  amountSchema,
  buildTextSchema,
  calendarDateSchema,
  currencySchema,
  idSchema,
  timestampSchema,
} from './primitives';

export const ITEM_KINDS = [
  'money',
  'item',
  'refund',
  'delivery',
  'approval',
  'reply',
  'promise',
  'other',
] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const DIRECTIONS = ['receivable', 'payable'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const ITEM_STATUSES = ['waiting', 'snoozed', 'responded', 'resolved'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const RESOLUTIONS = ['settled', 'forgiven', 'cancelled'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

const itemFieldsSchema = v.object({
  workspaceId: idSchema,
  kind: v.picklist(ITEM_KINDS),
  direction: v.picklist(DIRECTIONS),
  title: buildTextSchema(1, MAX_LENGTHS.title),
  /** Empty when the item names nobody. */
  personName: buildTextSchema(0, MAX_LENGTHS.personName),
  contact: v.nullable(buildTextSchema(1, MAX_LENGTHS.contact)),
  amountMinorUnits: v.nullable(amountSchema),
  currency: v.nullable(currencySchema),
  itemDescription: v.nullable(buildTextSchema(1, MAX_LENGTHS.itemDescription)),
  startedAt: calendarDateSchema,
  promisedDate: v.nullable(calendarDateSchema),
  notes: v.nullable(buildTextSchema(1, MAX_LENGTHS.notes)),
  isSequenceEnabled: v.boolean(),
  status: v.picklist(ITEM_STATUSES),
  snoozedUntil: v.nullable(calendarDateSchema),
  resolvedAt: v.nullable(timestampSchema),
  resolution: v.nullable(v.picklist(RESOLUTIONS)),
});
export type ItemFields = v.InferOutput<typeof itemFieldsSchema>;

export const itemPatchSchema = v.partial(itemFieldsSchema);

/** The fields of one group merge together: the latest write to the group sets all of them. */
export const ITEM_FIELD_GROUPS = {
  status: ['status', 'snoozedUntil', 'resolvedAt', 'resolution'],
  amount: ['amountMinorUnits', 'currency'],
  workspaceId: ['workspaceId'],
  kind: ['kind'],
  direction: ['direction'],
  title: ['title'],
  personName: ['personName'],
  contact: ['contact'],
  itemDescription: ['itemDescription'],
  startedAt: ['startedAt'],
  promisedDate: ['promisedDate'],
  notes: ['notes'],
  isSequenceEnabled: ['isSequenceEnabled'],
} as const satisfies Record<string, readonly (keyof ItemFields)[]>;

export const itemRecordSchema = v.object({
  id: idSchema,
  ...itemFieldsSchema.entries,
  createdAt: timestampSchema,
  /** Time of the latest write to each field group. A group that is absent dates from `createdAt`. */
  groupUpdatedAt: v.record(v.picklist(Object.keys(ITEM_FIELD_GROUPS)), timestampSchema),
});
export type ItemRecord = v.InferOutput<typeof itemRecordSchema>;
