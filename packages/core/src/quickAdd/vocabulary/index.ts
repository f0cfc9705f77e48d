import { ARABIC } from './arabic';
import { ENGLISH } from './english';
import { HINDI } from './hindi';
import { ROMANIZED_HINDUSTANI } from './romanizedHindustani';
import { SPANISH } from './spanish';
import { URDU } from './urdu';
import type { Vocabulary } from './vocabulary';

export { ENGLISH } from './english';
export { isGivenName } from './givenNames';
export { INTERNATIONAL } from './international';
export type * from './vocabulary';

export const VOCABULARIES: readonly Vocabulary[] = [
  ENGLISH,
  SPANISH,
  HINDI,
  URDU,
  ROMANIZED_HINDUSTANI,
  ARABIC,
];
