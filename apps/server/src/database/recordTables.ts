import type { RecordsByType, RecordType } from '@iou/core';

type SqlType = 'uuid' | 'text' | 'bigint' | 'boolean' | 'date' | 'jsonb';

export interface RecordTable<Fields = Record<string, unknown>> {
  name: string;
  /** The column that holds `getChangeParentId` of the record. */
  parentColumn: 'id' | 'item_id' | 'parent_id';
  /** Each field is stored in the column with the same name in snake_case. */
  fieldTypes: Record<keyof Fields, SqlType>;
}

const LEDGER_FIELD_TYPES = {
  id: 'uuid',
  itemId: 'uuid',
  amountMinorUnits: 'bigint',
  currency: 'text',
  note: 'text',
  voidedAt: 'bigint',
} as const;

/** In write order: an item precedes the records that reference it. */
export const RECORD_TABLES: { [Type in RecordType]: RecordTable<RecordsByType[Type]> } = {
  profile: {
    name: 'profiles',
    parentColumn: 'id',
    fieldTypes: {
      id: 'uuid',
      displayName: 'text',
      defaultCurrency: 'text',
      locale: 'text',
      digestTime: 'text',
      timeZone: 'text',
      paymentMethods: 'jsonb',
      createdAt: 'bigint',
      groupUpdatedAt: 'jsonb',
    },
  },
  entitlement: {
    name: 'entitlements',
    parentColumn: 'id',
    fieldTypes: { id: 'uuid', product: 'text', isActive: 'boolean', activeUntil: 'bigint' },
  },
  workspace: {
    name: 'workspaces',
    parentColumn: 'id',
    fieldTypes: {
      id: 'uuid',
      name: 'text',
      isPersonal: 'boolean',
      createdAt: 'bigint',
      updatedAt: 'bigint',
    },
  },
  item: {
    name: 'items',
    parentColumn: 'id',
    fieldTypes: {
      id: 'uuid',
      workspaceId: 'uuid',
      kind: 'text',
      direction: 'text',
      title: 'text',
      personName: 'text',
      contact: 'text',
      amountMinorUnits: 'bigint',
      currency: 'text',
      itemDescription: 'text',
      startedAt: 'date',
      promisedDate: 'date',
      notes: 'text',
      isSequenceEnabled: 'boolean',
      status: 'text',
      snoozedUntil: 'date',
      resolvedAt: 'bigint',
      resolution: 'text',
      createdAt: 'bigint',
      groupUpdatedAt: 'jsonb',
    },
  },
  payment: {
    name: 'payments',
    parentColumn: 'item_id',
    fieldTypes: { ...LEDGER_FIELD_TYPES, paidAt: 'date', source: 'text' },
  },
  amountIncrease: {
    name: 'amount_increases',
    parentColumn: 'item_id',
    fieldTypes: { ...LEDGER_FIELD_TYPES, increasedAt: 'date' },
  },
  event: {
    name: 'events',
    parentColumn: 'item_id',
    fieldTypes: {
      id: 'uuid',
      itemId: 'uuid',
      type: 'text',
      payload: 'jsonb',
      at: 'bigint',
      voidedAt: 'bigint',
    },
  },
  paybackLink: {
    name: 'payback_links',
    parentColumn: 'item_id',
    fieldTypes: {
      id: 'uuid',
      itemId: 'uuid',
      token: 'text',
      isActive: 'boolean',
      includesPaymentMethods: 'boolean',
      expiresAt: 'bigint',
      createdAt: 'bigint',
    },
  },
  attachment: {
    name: 'attachments',
    parentColumn: 'item_id',
    fieldTypes: {
      id: 'uuid',
      itemId: 'uuid',
      mimeType: 'text',
      byteCount: 'bigint',
      createdAt: 'bigint',
    },
  },
  tombstone: {
    name: 'tombstones',
    parentColumn: 'parent_id',
    fieldTypes: { id: 'uuid', recordType: 'text', parentId: 'uuid' },
  },
};

export function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
