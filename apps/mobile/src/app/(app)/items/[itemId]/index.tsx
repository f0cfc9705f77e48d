export { ItemDetailScreen as default } from '../../../../features/itemDetail/ItemDetailScreen';
