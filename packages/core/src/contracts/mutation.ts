import * as v from 'valibot';
import { itemEventSchema } from './event';
import { itemPatchSchema, itemRecordSchema } from './item';
import { amountIncreaseSchema, paymentSchema } from './ledger';
import { idSchema, timestampSchema } from './primitives';
import { profilePatchSchema } from './profile';
import { workspaceSchema } from './workspace';

/** A `put` inserts its record, or merges it with the stored record that has the same id. */
export const mutationSchema = v.variant('type', [
  v.object({ type: v.literal('putItem'), item: itemRecordSchema }),
  v.object({ type: v.literal('putEvent'), event: itemEventSchema }),
  v.object({ type: v.literal('putPayment'), payment: paymentSchema }),
  v.object({ type: v.literal('putAmountIncrease'), amountIncrease: amountIncreaseSchema }),
  v.object({
    type: v.literal('updateItem'),
    itemId: idSchema,
    fields: itemPatchSchema,
    updatedAt: timestampSchema,
  }),
  v.object({ type: v.literal('deleteItem'), itemId: idSchema }),
  v.object({ type: v.literal('revokePaybackLink'), itemId: idSchema, linkId: idSchema }),
  v.object({ type: v.literal('deleteAttachment'), itemId: idSchema, attachmentId: idSchema }),
  v.object({ type: v.literal('putWorkspace'), workspace: workspaceSchema }),
  v.object({ type: v.literal('deleteWorkspace'), workspaceId: idSchema }),
  v.object({
    type: v.literal('updateProfile'),
    fields: profilePatchSchema,
    updatedAt: timestampSchema,
  }),
]);

export type Mutation = v.InferOutput<typeof mutationSchema>;
export type MutationOfType<Type extends Mutation['type']> = Extract<Mutation, { type: Type }>;

export type RejectionReason =
  | 'invalid_mutation'
  | 'unknown_item'
  | 'currency_mismatch'
  | 'currency_locked'
  | 'personal_workspace'
  | 'limit_exceeded';
