import { expect, test } from 'vitest';
import { buildItem, buildResolvedItem } from '../../test';
import { searchItems } from './search';

test('matches words across fields, without case or accents', () => {
  const item = buildResolvedItem({ personName: 'José', notes: 'Blue Ladder' });

  expect(searchItems([item, buildItem()], 'ladder JOSE')).toEqual([item]);
});
