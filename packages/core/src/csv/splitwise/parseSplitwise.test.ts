import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseImportLines } from '../../../test/parseImportLines';
import { proposeDebts } from './proposeDebts';

const HEADER = 'Date,Description,Category,Cost,Currency,Aisha Khan,Sam Rivera';
const DINNER_ROW = '2026-10-03,Dinner,General,84.00,EUR,42.00,-42.00';

test('imports one balance per currency from a translated friend export', () => {
  const { items, errors } = parseImportLines([
    'Hinweis: ohne Gruppenausgaben',
    '',
    'Datum,Beschreibung,Kategorie,Kosten,Währung,Aisha Khan,Sam Rivera',
    DINNER_ROW,
    '2026-11-02,Hostel,Hotel,9000.00,JPY,-4500.00,4500.00',
    ',,,,,,',
    '2026-12-01,Gesamtbilanz, , ,EUR,42.00,-42.00',
    '2026-12-01,Gesamtbilanz, , ,JPY,-4500.00,4500.00',
  ]);

  expect(errors).toEqual([]);
  expect(items).toMatchObject([
    { personName: 'Sam Rivera', direction: 'receivable', amountMinorUnits: 42_00, currency: 'EUR' },
    { personName: 'Sam Rivera', direction: 'payable', amountMinorUnits: 4500, currency: 'JPY' },
  ]);
});

test('sums the rows of an export without a total', () => {
  expect(parseImportLines([HEADER, DINNER_ROW, DINNER_ROW]).items).toMatchObject([
    { amountMinorUnits: 84_00 },
  ]);
});

test("dates the balance from the owner's latest expense", () => {
  const lines = [HEADER, DINNER_ROW, '2026-12-01,Total balance, , ,EUR,42.00,-42.00'];

  expect(parseImportLines(lines).items[0]?.startedAt).toBe('2026-10-03');
});

test('reads an export to which a user added a column and a sum', () => {
  const lines = [`${HEADER},Remarks`, `${DINNER_ROW},checked`, 'Total,,,,,42.00,-42.00,'];

  expect(parseImportLines(lines)).toMatchObject({
    items: [{ amountMinorUnits: 42_00 }],
    errors: [],
  });
});

test('takes the date order from the rows of all currencies', () => {
  const lines = [HEADER, '2/11/2026,Taxi,Taxi,10,USD,5,-5', '20/10/2026,Taxi,Taxi,10,EUR,5,-5'];

  expect(parseImportLines(lines, { region: 'US' }).items[0]?.startedAt).toBe('2026-11-02');
});

test('imports nothing for a settled balance', () => {
  const lines = [HEADER, DINNER_ROW, '2026-10-04,Sam paid Aisha,Payment,42.00,EUR,-42.00,42.00'];

  expect(parseImportLines(lines)).toMatchObject({ items: [], errors: [] });
});

test('asks for the owner when no member has their name', () => {
  expect(parseImportLines([HEADER, DINNER_ROW], { ownerName: 'Priya' })).toEqual({
    items: [],
    errors: [{ rowNumber: null, cause: 'unknown_owner' }],
    source: {
      type: 'splitwise',
      memberNames: ['Aisha Khan', 'Sam Rivera'],
      ownerMemberIndex: null,
    },
  });
});

test('recognises the owner by first name', () => {
  expect(parseImportLines([HEADER, DINNER_ROW], { ownerName: 'sam' }).items).toMatchObject([
    { personName: 'Aisha Khan', direction: 'payable' },
  ]);
});

test('follows the chosen owner instead of the name', () => {
  const { items } = parseImportLines([HEADER, DINNER_ROW], {}, { ownerMemberIndex: 1 });

  expect(items).toMatchObject([{ personName: 'Aisha Khan', direction: 'payable' }]);
});

test("assigns the owner's net in a group to the largest debtors", () => {
  const { items } = parseImportLines([
    `${HEADER},Priya (removed),Bilal`,
    '2026-10-03,Cabin,General,200.00,USD,70.00,-30.00,-60.00,20.00',
  ]);

  expect(items).toMatchObject([
    { personName: 'Priya', amountMinorUnits: 60_00 },
    { personName: 'Sam Rivera', amountMinorUnits: 10_00 },
  ]);
});

test('rounds half a yen', () => {
  const lines = [HEADER, '2026-10-03,Ramen,General,1001.00,JPY,500.50,-500.50'];

  expect(parseImportLines(lines).items[0]?.amountMinorUnits).toBe(501);
});

test('imports the total and reports rows that do not sum to it', () => {
  const lines = [HEADER, DINNER_ROW, '2026-12-01,Total balance, , ,EUR,50.00,-50.00'];

  expect(parseImportLines(lines)).toMatchObject({
    items: [{ amountMinorUnits: 50_00 }],
    errors: [{ rowNumber: 3, cause: 'total_mismatch', value: 'EUR' }],
  });
});

test('imports no sum that lacks an unreadable row', () => {
  const lines = [HEADER, DINNER_ROW, '2026-10-04,Taxi,General,10.00,EUR,five,-5.00'];

  expect(parseImportLines(lines)).toMatchObject({
    items: [],
    errors: [{ rowNumber: 3, cause: 'invalid_amount', value: 'five' }],
  });
});

test('reports an unreadable first row instead of taking it for the header', () => {
  const lines = [HEADER, '2026-10-01,Taxi,General,10.00,EUR,five,-5.00', DINNER_ROW];

  expect(parseImportLines(lines).errors).toMatchObject([{ rowNumber: 2, cause: 'invalid_amount' }]);
});

test('does not take an invoice list with paid and remaining columns for an export', () => {
  const lines = [
    'Date,Client,Project,Amount,Currency,Paid,Remaining',
    '2026-10-03,Sam,Logo,84,EUR,42,42',
  ];

  expect(parseImportLines(lines).source?.type).toBe('spreadsheet');
});

test("the proposed debts sum to the owner's net", () => {
  const otherNets = fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 1 });
  const property = fc.property(otherNets, (nets) => {
    const ownerNet = nets.reduce((sum, net) => sum - net, 0);

    const debts = proposeDebts([ownerNet, ...nets], 0);

    expect(debts.reduce((sum, debt) => sum + debt.amountMinorUnits, 0)).toBe(ownerNet);
  });
  fc.assert(property, { seed: 1 });
});
