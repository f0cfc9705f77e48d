export { DisplayNameSheet as default } from '../../../../features/settings/DisplayNameSheet';
