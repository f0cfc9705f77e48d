export { RenameWorkspaceSheet as default } from '../../../../../features/workspaces/RenameWorkspaceSheet';
