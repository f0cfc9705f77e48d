export { WorkspacesScreen as default } from '../../../features/workspaces/WorkspacesScreen';
