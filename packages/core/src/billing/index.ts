export * from './products';
export * from './receipt';
