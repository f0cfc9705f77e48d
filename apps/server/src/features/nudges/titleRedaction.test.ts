import { buildItem } from '@iou/core/test';
import { expect, test } from 'vitest';
import { redactTitle } from './titleRedaction';

const CASES = [
  ['Sam Rivera', 'Loan to SAM rivera', 'Loan to [[1]] [[2]]'],
  ['Sam', 'Samsung charger', 'Samsung charger'],
  ['José', 'Jose’s bike', '[[1]]’s bike'],
  ['राहुल', 'राहुल का किराया', '[[1]] का किराया'],
  ['سارة', 'قرض لسارة', 'قرض [[1]]'],
  ['ليلى', 'عشاء هند وليلى', 'عشاء هند [[1]]'],
  ['Sam', 'Top-up +92 300 1234567', 'Top-up [[1]]'],
  ['Sam', 'Invoice 1042 to a@b.co', 'Invoice 1042 to [[1]]'],
  ['Sam', 'Sam [[1]]', '[[1]] [[2]]'],
];

test.each(CASES)(
  'for the person "%s", redacts "%s" as "%s"',
  (personName, title, expectedTitle) => {
    expect(redactTitle(buildItem({ personName, title })).title).toBe(expectedTitle);
  },
);

test.each(CASES)('for the person "%s", restores "%s"', (personName, title) => {
  const redaction = redactTitle(buildItem({ personName, title }));

  expect(redaction.restoreValues(redaction.title)).toBe(title);
});
