export * from './builders';
export * from './applyToItem';
