export { EditItemScreen as default } from '../../../../../features/itemForm/EditItemScreen';
