export { ItemActionsScreen as default } from '../../../../../features/itemActions/ItemActionsScreen';
