export { NewPromiseScreen as default } from '../../../../../features/itemActions/NewPromiseScreen';
