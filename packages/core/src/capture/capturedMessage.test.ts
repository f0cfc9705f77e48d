import { expect, test } from 'vitest';
import { TODAY } from '../../test';
import { parseQuickAdd } from '../quickAdd';
import { findOnlySender, toQuickAddText } from './capturedMessage';

const CONTEXT = { referenceDate: TODAY, locale: 'en', region: 'US', defaultCurrency: 'USD' };

test("prefills a sender's debt as owed to the user", () => {
  const text = toQuickAddText({ sender: 'Sam Rivera', body: 'I need to pay 60 for the tickets' });

  expect(parseQuickAdd(text, CONTEXT)).toMatchObject({
    personName: 'Sam Rivera',
    direction: 'receivable',
    amountMinorUnits: 60_00,
  });
});

test.each([
  ['You still owe me 50', 'receivable'],
  ["I'll pay you 50 on Friday", 'payable'],
])('prefills the user\'s own "%s" as %s', (body, direction) => {
  expect(parseQuickAdd(toQuickAddText({ sender: null, body }), CONTEXT).direction).toBe(direction);
});

test.each([
  [['Sam', null, 'Sam'], 'Sam'],
  [['Sam', 'Priya'], null],
  [[null], null],
])('finds the only sender among %j', (senders, expectedSender) => {
  expect(findOnlySender(senders.map((sender) => ({ sender, body: 'Hey' })))).toBe(expectedSender);
});
