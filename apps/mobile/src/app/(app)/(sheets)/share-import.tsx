export { ShareImportScreen as default } from '../../../features/shareImport/ShareImportScreen';
