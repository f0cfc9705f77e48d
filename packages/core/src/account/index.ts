export * from './accountActions';
