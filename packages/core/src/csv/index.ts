export { buildItemsCsv } from './buildItemsCsv';
export * from './createImportedItem';
export * from './importResult';
export * from './parseImportFile';
export * from './removeDuplicateItems';
