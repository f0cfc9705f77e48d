import { expect, test } from 'vitest';
import { buildItem } from '../../test';
import { getKnownPersonNames } from './personNames';

test('lists the most recently added person first', () => {
  const items = [
    buildItem({ personName: 'Sam', createdAt: 1 }),
    buildItem({ personName: 'Priya', createdAt: 2 }),
    buildItem({ personName: 'Sam', createdAt: 3 }),
  ];

  expect(getKnownPersonNames(items)).toEqual(['Sam', 'Priya']);
});

test('keeps only the latest spelling of a name', () => {
  const items = [
    buildItem({ personName: 'José Núñez', createdAt: 2 }),
    buildItem({ personName: 'jose  nunez', createdAt: 1 }),
  ];

  expect(getKnownPersonNames(items)).toEqual(['José Núñez']);
});

test('omits items that name nobody', () => {
  expect(getKnownPersonNames([buildItem({ personName: '' })])).toEqual([]);
});
