import {
  PROFILE_FIELD_GROUPS,
  type Mutation,
  type Profile,
  type ProfileFields,
  type Workspace,
} from '../contracts';
import { estimateServerTime, type ActionContext } from '../items';
import { getNextUpdatedAt } from '../sync';

export function updateProfile(
  profile: Profile,
  fields: Partial<ProfileFields>,
  context: ActionContext,
): Mutation[] {
  const now = estimateServerTime(context);
  const updatedAt = getNextUpdatedAt(profile, fields, PROFILE_FIELD_GROUPS, now);
  return [{ type: 'updateProfile', fields, updatedAt }];
}

export function createWorkspace(id: string, name: string, context: ActionContext): Mutation[] {
  const now = estimateServerTime(context);
  const workspace = { id, name, isPersonal: false, createdAt: now, updatedAt: now };
  return [{ type: 'putWorkspace', workspace }];
}

export function renameWorkspace(
  workspace: Workspace,
  name: string,
  context: ActionContext,
): Mutation[] {
  const updatedAt = Math.max(estimateServerTime(context), workspace.updatedAt + 1);
  return [{ type: 'putWorkspace', workspace: { ...workspace, name, updatedAt } }];
}

/** Its items need no write, because `getItemWorkspaceId` reads them as Personal. */
export function deleteWorkspace(workspace: Workspace): Mutation[] {
  return [{ type: 'deleteWorkspace', workspaceId: workspace.id }];
}
