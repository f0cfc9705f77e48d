import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { buildActionContext, USER_ID } from '../../test';
import { parseImportLines } from '../../test/parseImportLines';
import { mutationSchema } from '../contracts';
import { createImportedItem } from './createImportedItem';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from './importResult';

const HEADER = 'Name,What,Amount';
const ROW = 'Sam,Lunch,12.50';

describe('a file as people save it', () => {
  test.each([
    ['semicolons and decimal commas', ['Name;What;Amount', 'Sam;Lunch;12,50']],
    ['tabs', ['Name\tWhat\tAmount', 'Sam\tLunch\t12.50']],
    ['a byte-order mark and CRLF', [`\ufeff${HEADER}\r`, `${ROW}\r`]],
    ['CR line endings', [`${HEADER}\r${ROW}`]],
    ["Excel's separator line", ['sep=;', 'Name;What;Amount', 'Sam;Lunch;12.50']],
    ['a title above the header', ['Debts, 2026', '', HEADER, ROW]],
    ['blank rows and columns', [',,,', `,${HEADER},`, ',,,,', `,${ROW},`]],
    ['spaces and capitals', [' NAME , WHAT , AMOUNT ', ' Sam , Lunch , 12.50 ']],
    ['spaces before quotes', ['"Name", "What", "Amount"', '"Sam", "Lunch", "12.50"']],
    ['another column order', ['Amount,What,Name', '12.50,Lunch,Sam']],
    ['a total row', [HEADER, ROW, 'Total,,12.50']],
    ["a template's unused rows", [HEADER, ROW, ',,0.00']],
    ['a repeated header', [HEADER, ROW, HEADER]],
  ])('reads %s like a clean file', (_, lines) => {
    const { items, errors } = parseImportLines(lines);

    expect({ items, errors }).toEqual({ items: parseImportLines([HEADER, ROW]).items, errors: [] });
  });
});

describe('limits', () => {
  const buildLines = (rowCount: number) => [HEADER, ...Array<string>(rowCount).fill(ROW)];

  test('accepts the maximum number of rows', () => {
    expect(parseImportLines(buildLines(MAX_IMPORT_ROW_COUNT)).items).toHaveLength(10_000);
  });

  test.each([
    ['too_many_rows', buildLines(MAX_IMPORT_ROW_COUNT + 1)],
    ['too_many_rows', ['\n'.repeat(200_000)]],
    ['file_too_large', ['a'.repeat(MAX_IMPORT_BYTE_COUNT + 1)]],
    ['too_many_columns', ['a,'.repeat(500)]],
    ['not_utf8_text', [HEADER, 'Jos\ufffd,Lunch,5']],
    ['no_rows', ['']],
    ['no_rows', [HEADER]],
  ])('rejects a file with the cause %s', (cause, lines) => {
    expect(parseImportLines(lines)).toMatchObject({ items: [], errors: [{ cause }] });
  });
});

test('every item read from arbitrary cells passes the sync schema', () => {
  const cell = fc.oneof(
    fc.constantFrom('', 'Sam', '5', '-3,50', '0', '$7', 'JPY', '1/2/1950', 'paid', 'I owe'),
    fc.string({ unit: 'grapheme', maxLength: 100 }),
  );
  const row = fc.array(cell, { minLength: 2, maxLength: 8 }).map((cells) => cells.join(';'));
  const property = fc.property(fc.array(row), (rows) => {
    const header = 'Name;Amount;What;Paid;Date;Status;Currency;Notes';
    const context = buildActionContext();

    const mutations = parseImportLines([header, ...rows]).items.flatMap((item) =>
      createImportedItem(context.createId(), item, USER_ID, context),
    );

    expect(mutations.filter((mutation) => !v.is(mutationSchema, mutation))).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
