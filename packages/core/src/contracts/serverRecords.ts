import type { Timestamp } from '../calendar';

// Only the server creates the records of this file; devices receive them by pull.

export interface PaybackLink {
  id: string;
  itemId: string;
  token: string;
  /** False once the link is revoked or its item is resolved. It never becomes true again. */
  isActive: boolean;
  includesPaymentMethods: boolean;
  expiresAt: Timestamp;
  createdAt: Timestamp;
}

export interface Attachment {
  id: string;
  itemId: string;
  mimeType: string;
  byteCount: number;
  createdAt: Timestamp;
}

export const PRODUCTS = ['monthly', 'yearly', 'lifetime'] as const;
export type Product = (typeof PRODUCTS)[number];

export interface Entitlement {
  /** The user id. */
  id: string;
  product: Product;
  isActive: boolean;
  /** `null` for a lifetime purchase. */
  activeUntil: Timestamp | null;
}

/** What remains of a deleted record. */
export interface Tombstone {
  id: string;
  recordType: 'item' | 'workspace' | 'attachment';
  /** The attachment's item, or `id` for the other record types. */
  parentId: string;
}
