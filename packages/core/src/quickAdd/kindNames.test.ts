import { expect, test } from 'vitest';
import { ITEM_KINDS } from '../contracts';
import { LOCALES } from '../locales';
import { getKindName } from './kindNames';

test.each(LOCALES)('gives each kind its own name in %s', (locale) => {
  const names = new Set(ITEM_KINDS.map((kind) => getKindName(kind, locale)));

  expect(names.size).toBe(ITEM_KINDS.length);
});
