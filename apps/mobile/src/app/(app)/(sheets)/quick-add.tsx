export { QuickAddScreen as default } from '../../../features/quickAdd/QuickAddScreen';
