export { WorkspaceActionsSheet as default } from '../../../../../features/workspaces/WorkspaceActionsSheet';
