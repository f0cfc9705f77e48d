export * from './person';
export * from './personActions';
export { getKnownPersonNames, getPersonKey } from './personNames';
