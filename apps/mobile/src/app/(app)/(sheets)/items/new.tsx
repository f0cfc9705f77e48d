export { NewItemScreen as default } from '../../../../features/itemForm/NewItemScreen';
