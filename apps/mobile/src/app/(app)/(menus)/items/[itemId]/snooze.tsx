export { SnoozeScreen as default } from '../../../../../features/itemActions/SnoozeScreen';
