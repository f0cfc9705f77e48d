import * as v from 'valibot';
import { MAX_LENGTHS } from './limits';
import { buildTextSchema, idSchema, timestampSchema } from './primitives';

export const workspaceSchema = v.object({
  /** The Personal workspace has the user's id. */
  id: idSchema,
  name: buildTextSchema(1, MAX_LENGTHS.workspaceName),
  isPersonal: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Workspace = v.InferOutput<typeof workspaceSchema>;
