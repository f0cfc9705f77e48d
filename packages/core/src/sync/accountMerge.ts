import {
  PROFILE_FIELD_GROUPS,
  type MutationOfType,
  type Profile,
  type ProfileFields,
  type Workspace,
} from '../contracts';
import type { Dataset } from './dataset';
import { mergeFields } from './fieldMerge';
import { acceptMutation, rejectMutation, type MutationOutcome } from './mutationOutcome';

export function mergeWorkspace(dataset: Dataset, workspace: Workspace): MutationOutcome {
  if (workspace.id === dataset.userId || workspace.isPersonal) {
    return rejectMutation('personal_workspace');
  }
  const stored = dataset.workspaces.get(workspace.id);
  if (stored && stored.updatedAt > workspace.updatedAt) return acceptMutation();
  return acceptMutation({ type: 'workspace', record: workspace });
}

export function mergeProfile(
  { profile }: Dataset,
  { fields, updatedAt }: MutationOfType<'updateProfile'>,
): MutationOutcome {
  if (!profile) return acceptMutation();
  const merged = mergeFields<ProfileFields, Profile>(
    profile,
    fields,
    PROFILE_FIELD_GROUPS,
    () => updatedAt,
  );
  return merged === profile
    ? acceptMutation()
    : acceptMutation({ type: 'profile', record: merged });
}
