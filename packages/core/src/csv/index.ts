export { buildItemsCsv } from './buildItemsCsv';
