export { SyncScreen as default } from '../../../features/settings/SyncScreen';
