export { ResolveScreen as default } from '../../../../../features/itemActions/ResolveScreen';
