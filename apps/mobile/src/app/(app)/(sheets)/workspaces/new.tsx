export { NewWorkspaceSheet as default } from '../../../../features/workspaces/NewWorkspaceSheet';
