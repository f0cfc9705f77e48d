import * as v from 'valibot';
import type { Timestamp } from '../calendar';
import type { ItemEvent } from './event';
import type { ItemRecord } from './item';
import type { AmountIncrease, Payment } from './ledger';
import { MAX_CHECKPOINT_COUNT, MAX_PUSH_MUTATION_COUNT } from './limits';
import type { Mutation, RejectionReason } from './mutation';
import { idSchema } from './primitives';
import type { Profile } from './profile';
import type { Attachment, Entitlement, PaybackLink, Tombstone } from './serverRecords';
import type { Workspace } from './workspace';

export interface RecordsByType {
  profile: Profile;
  entitlement: Entitlement;
  workspace: Workspace;
  item: ItemRecord;
  payment: Payment;
  amountIncrease: AmountIncrease;
  event: ItemEvent;
  paybackLink: PaybackLink;
  attachment: Attachment;
  tombstone: Tombstone;
}
export type RecordType = keyof RecordsByType;

/** The new state of one record. */
export type Change = {
  [Type in RecordType]: { type: Type; record: RecordsByType[Type] };
}[RecordType];

/**
 * Identifies one server write as `<version>.<random UUID>`. A database restored from a backup
 * lacks the checkpoints of the lost writes, even after its version counter has caught up.
 */
const checkpointSchema = v.pipe(
  v.string(),
  v.regex(/^\d{1,15}\.[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/, 'Expected <version>.<UUID>'),
);

/** One for each request that a device had in flight, because their commit order is unknown. */
const checkpointsSchema = v.pipe(v.array(checkpointSchema), v.maxLength(MAX_CHECKPOINT_COUNT));

export interface QueuedMutation {
  id: string;
  mutation: Mutation;
}

/** Each `mutation` is validated separately, so that an invalid one does not fail the batch. */
export const pushRequestSchema = v.object({
  checkpoints: checkpointsSchema,
  mutations: v.pipe(
    v.array(v.unknown()),
    v.maxLength(MAX_PUSH_MUTATION_COUNT),
    v.array(v.object({ id: idSchema, mutation: v.unknown() })),
  ),
});
export type PushRequest = v.InferOutput<typeof pushRequestSchema>;

export interface MutationResult {
  id: string;
  /** `null` when the mutation was accepted. */
  rejectionReason: RejectionReason | null;
}

export interface PushResponse {
  results: MutationResult[];
  checkpoint: string;
  serverTime: Timestamp;
}

export const pullQuerySchema = v.object({
  after: v.pipe(v.string(), v.regex(/^\d{1,15}$/, 'Expected a version'), v.transform(Number)),
  checkpoints: v.pipe(
    v.optional(v.string(), ''),
    v.transform((text) => (text === '' ? [] : text.split(','))),
    checkpointsSchema,
  ),
});
export type PullQuery = v.InferOutput<typeof pullQuerySchema>;

export interface PullResponse {
  changes: Change[];
  /** The `after` value of the next pull. */
  version: number;
  hasMore: boolean;
  checkpoint: string;
  serverTime: Timestamp;
}

/** The `data` of a message on the event stream. */
export interface StreamMessage {
  version: number;
  events: ItemEvent[];
}
