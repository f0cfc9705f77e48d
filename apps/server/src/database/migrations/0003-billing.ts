export type BillingTables = object;

export const billingSql = 'select 1';
