import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildAmountIncrease, buildItem, buildPayment, TODAY } from '../../test';
import type { Item } from '../items';
import { buildItemsCsv } from './buildItemsCsv';

function exportRow(overrides: Partial<Item>) {
  const csv = buildItemsCsv([buildItem(overrides)], TODAY);
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0]!;
}

test('writes a byte-order mark, a header and one row per item, oldest first', () => {
  const items = [
    buildItem({ title: 'Logo', startedAt: '2027-01-03', promisedDate: '2027-02-01' }),
    buildItem({ title: 'Website', startedAt: '2027-01-01', payments: [buildPayment()] }),
    buildItem({ title: 'Camera', kind: 'item', amountMinorUnits: null, currency: null }),
  ];

  expect(buildItemsCsv(items, TODAY).split('\r\n')).toEqual([
    '\ufefftitle,person,amount,currency,remaining,status,startedAt,direction,kind,promisedDate',
    'Website,Sam Rivera,100.00,USD,60.00,waiting,2027-01-01,receivable,money,',
    'Logo,Sam Rivera,100.00,USD,100.00,waiting,2027-01-03,receivable,money,2027-02-01',
    'Camera,Sam Rivera,,,,waiting,2027-01-13,receivable,item,',
  ]);
});

test('includes increases in the amount', () => {
  const amountIncreases = [buildAmountIncrease({ amountMinorUnits: 25_00 })];

  expect(exportRow({ amountMinorUnits: 100_00, amountIncreases }).amount).toBe('125.00');
});

test('exports an ended snooze as waiting', () => {
  expect(exportRow({ status: 'snoozed', snoozedUntil: TODAY }).status).toBe('waiting');
});

test('keeps commas, quotes and line breaks inside one cell', () => {
  const title = 'Rent, "March"\nand bills';

  expect(exportRow({ title }).title).toBe(title);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  [' =1+1', "' =1+1"],
  ['＝1+1', "'＝1+1"],
  ['=1+1\nRent', "'=1+1\nRent"],
  ['\t=1+1', "\t'=1+1"],
  ['Rent;=1+1', "Rent;'=1+1"],
])('escapes the formula in %j', (text, expected) => {
  expect(exportRow({ title: text, personName: text })).toMatchObject({
    title: expected,
    person: expected,
  });
});
