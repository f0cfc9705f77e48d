import { describe, expect, test } from 'vitest';
import { parseImportLines } from '../../../test/parseImportLines';

const readItem = (...lines: string[]) => parseImportLines(lines).items[0];

describe('headers', () => {
  test.each([
    'Client name;Project;Invoice amount;Invoice date',
    'Nombre;Concepto;Importe;Fecha',
    'नाम;विवरण;राशि;तारीख़',
    'نام;تفصیل;رقم;تاریخ',
    'الاسم;الوصف;المبلغ;التاريخ',
  ])('recognises %s', (header) => {
    expect(readItem(header, 'Sam;Logo;300;2026-12-03')).toMatchObject({
      personName: 'Sam',
      title: 'Logo',
      amountMinorUnits: 300_00,
      startedAt: '2026-12-03',
    });
  });

  test('prefers a description to an invoice number as the title', () => {
    expect(readItem('Invoice #,Client,Description,Amount', '42,Sam,Logo,5')?.title).toBe('Logo');
  });

  test('reads each amount from the column of its currency', () => {
    const { items } = parseImportLines([
      'Name,What,Amount (USD),Amount (EUR)',
      'Sam,Logo,5,',
      'Priya,Taxi,-,7',
    ]);

    expect(items).toMatchObject([
      { amountMinorUnits: 5_00, currency: 'USD' },
      { amountMinorUnits: 7_00, currency: 'EUR' },
    ]);
  });

  test('does not read a running total where the amount is blank', () => {
    const item = readItem('Name,What,Amount (EUR),Running total (EUR)', 'Sam,Drill,,450');

    expect(item?.amountMinorUnits).toBeNull();
  });

  test('names a bare number after its column', () => {
    expect(readItem('Invoice #,Client,Amount', '42,Sam,5')?.title).toBe('Invoice #42');
  });

  test('asks for a mapping when the amount is under an unknown header', () => {
    const { errors, source } = parseImportLines(['Name,What,Betrag', 'Sam,Logo,5']);

    expect(errors).toEqual([{ rowNumber: null, cause: 'unrecognized_columns' }]);
    expect(source).toMatchObject({ columns: [{}, {}, { sampleValue: '5', field: null }] });
  });

  test('reads every row of a file without a header by the chosen mapping', () => {
    const columnMapping = ['personName', 'amount'] as const;

    const { items } = parseImportLines(['Sam,5', 'Priya,7'], {}, { columnMapping });

    expect(items.map((item) => item.personName)).toEqual(['Sam', 'Priya']);
  });
});

describe('amounts', () => {
  test.each([
    ['1.250,50', 1250_50, 'USD'],
    ['$1,250.50', 1250_50, 'USD'],
    ['4 500 PKR', 4500_00, 'PKR'],
    ['₹1,25,000/-', 125_000_00, 'INR'],
    ['40 euros', 40_00, 'EUR'],
    ['CHF 1’250.00', 1250_00, 'CHF'],
    ['٢٥٠', 250_00, 'USD'],
    ['JPY 4500.00', 4500, 'JPY'],
    ['12.5000', 12_50, 'USD'],
    ['.5', 50, 'USD'],
    ['7.525E+01', 75_25, 'USD'],
    ['500,- €', 500_00, 'EUR'],
  ])('reads %s', (cell, amountMinorUnits, currency) => {
    expect(readItem('Name;Amount', `Sam;${cell}`)).toMatchObject({ amountMinorUnits, currency });
  });

  test.each(['Amount (€)', 'Amount€', 'Amount/EUR', 'Amount-EUR', 'EUR amount', '€ amount'])(
    'takes the currency from the header %s',
    (header) => {
      expect(readItem(`Name,${header}`, 'Sam,5')?.currency).toBe('EUR');
    },
  );

  test.each(['Total for all', 'Top amount', 'sum'])(
    'finds no currency in the header %s',
    (header) => {
      expect(readItem(`Name,${header}`, 'Sam,5')?.currency).toBe('USD');
    },
  );

  test('reads a shared sign as the currency of its row', () => {
    expect(readItem('Name,Amount,Currency', 'Sam,$5,cad')?.currency).toBe('CAD');
  });

  test('reads three decimals by the separator of the other rows', () => {
    expect(readItem('Name,Amount', 'Sam,1.250', 'Priya,7.25')?.amountMinorUnits).toBe(1_25);
  });
});

describe('direction', () => {
  test.each([
    ['Name,Amount', 'Sam,-5'],
    ['Name,Amount', 'Sam,(5.00)'],
    ['Name,Amount,Direction', 'Sam,5,I owe'],
    ['Name,Amount,Type', 'Sam,5,Borrowed'],
    ['Name,Owes me,I owe', 'Sam,,5'],
    ['Borrower,Lender,Amount', 'Me,Sam,5'],
  ])('reads %s with %s as a debt of the owner', (header, row) => {
    expect(readItem(header, row)).toMatchObject({
      direction: 'payable',
      personName: 'Sam',
      amountMinorUnits: 5_00,
    });
  });

  test.each(['50 (EUR)', '(EUR) 50'])('does not read %s as a negative amount', (cell) => {
    expect(readItem('Name,Amount', `Sam,${cell}`)?.direction).toBe('receivable');
  });
});

describe('summary rows', () => {
  const countItems = (row: string) =>
    parseImportLines(['Name,What,Amount', 'Sam,Lunch,5', row]).items.length;

  test.each(['Total USD,,5', 'Total (€),,5', 'Sam Total,,5', 'Sam,Subtotal,5'])(
    'skips %s',
    (row) => {
      expect(countItems(row)).toBe(1);
    },
  );

  test.each(['Total Wine,,5', 'Total,Fuel,5', 'Bob,Total,5'])('reads %s as a debt', (row) => {
    expect(countItems(row)).toBe(2);
  });
});

describe('status and balance', () => {
  test.each([
    ['Status', 'Paid', 'resolved', 0],
    ['Status', 'Not paid', 'waiting', 100_00],
    ['Status', 'Chasing', 'waiting', 100_00],
    ['Status', 'Written off', 'resolved', 100_00],
    ['Paid?', 'yes', 'resolved', 0],
    ['Paid', '2026-12-20', 'resolved', 0],
    ['Paid', '20 Dec', 'resolved', 0],
    ['Paid', '40', 'waiting', 60_00],
    ['Balance', '0', 'resolved', 0],
    ['Amount due', '25', 'waiting', 25_00],
  ])('reads %s: %s', (header, cell, status, remainingMinorUnits) => {
    const item = readItem(`Name,Amount,${header}`, `Sam,100,${cell}`);

    expect(item).toMatchObject({ status, remainingMinorUnits });
  });

  test.each([
    "Hasn't paid",
    'Never paid',
    'Un-paid',
    'Deposit paid',
    'Paid some',
    'Paid $40',
    '50% paid',
    'Nunca pagado',
    'भुगतान लंबित',
    'تم الإرسال',
  ])('leaves a debt with the status %s open', (status) => {
    expect(readItem('Name,Amount,Status', `Sam,45,${status}`)?.status).toBe('waiting');
  });

  test.each(['Paid cash', 'Paid $45', '100% paid', 'Paid 3 Dec', 'Paid by check 1042', 'تم الدفع'])(
    'resolves a debt with the status %s',
    (status) => {
      expect(readItem('Name,Amount,Status', `Sam,45,${status}`)?.status).toBe('resolved');
    },
  );

  test('reads a row without an amount as a lent object', () => {
    expect(readItem('Name,What,Amount', 'Priya,Camera,-')).toMatchObject({ kind: 'item' });
  });
});

describe('dates', () => {
  test.each([
    '25/11/2026',
    '11/25/26',
    '25.11.2026',
    '2026/11/25',
    '2026-11-25T18:30:00Z',
    '11/25/2026 6:30 PM',
    '25-Nov-26',
    '25 Nov 26 10am',
    'Wednesday, November 25th, 2026',
    '25 de noviembre de 2026',
    '२५ नवंबर २०२६',
    '٢٥ نوفمبر ٢٠٢٦',
    '20261125',
    '46351',
    '25 Nov',
  ])('reads %s', (cell) => {
    expect(readItem('Name;Amount;Date', `Sam;5;${cell}`)?.startedAt).toBe('2026-11-25');
  });

  test('reads a due date without a year as the first after the start', () => {
    const item = readItem('Name,Amount,Date,Due', 'Sam,5,20 Dec,20 Jan');

    expect(item).toMatchObject({ startedAt: '2026-12-20', promisedDate: '2027-01-20' });
  });

  const AMBIGUOUS_LINES = ['Name,Amount,Date', 'Sam,5,03/04/2026'];

  test('reports an ambiguous date with both readings', () => {
    expect(parseImportLines(AMBIGUOUS_LINES).source).toMatchObject({
      ambiguousDate: { value: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
    });
  });

  test('follows the chosen order instead of the region', () => {
    const { items } = parseImportLines(
      AMBIGUOUS_LINES,
      { region: 'US' },
      { dateOrder: 'dayFirst' },
    );

    expect(items[0]?.startedAt).toBe('2026-04-03');
  });

  test('takes the order from another row without asking', () => {
    expect(parseImportLines([...AMBIGUOUS_LINES, 'Priya,5,25/04/2026'])).toMatchObject({
      items: [{ startedAt: '2026-04-03' }, {}],
      source: { ambiguousDate: null },
    });
  });
});

describe('unreadable rows', () => {
  test.each([
    ['Sam,ten,USD,,', 'invalid_amount', 'ten'],
    ['Sam,1.23457E+11,USD,,', 'invalid_amount', '1.23457E+11'],
    ['Sam,5.50,JPY,,', 'invalid_amount', '5.50'],
    ['Sam,5,XYZ,,', 'unknown_currency', 'XYZ'],
    ['Sam,€5,USD,,', 'conflicting_currencies', '€5'],
    ['Sam,5,USD,31/02/2026,', 'invalid_date', '31/02/2026'],
    ['Sam,5,USD,,9', 'inconsistent_amounts', '9'],
    [',5,USD,,', 'missing_person', ''],
    ['Sam,,,,', 'missing_amount', ''],
    ['Sam,1,250.50,USD,2026-12-03,0', 'too_many_cells', ''],
    ['"Sam,5,USD,,', 'malformed_quotes', ''],
  ])('lists %s with its row number and keeps the other rows', (row, cause, value) => {
    const result = parseImportLines(['Name,Amount,Currency,Date,Paid', 'Priya,7,USD,,', '', row]);

    expect(result).toMatchObject({
      items: [{ personName: 'Priya' }],
      errors: [{ rowNumber: 4, cause, value }],
    });
  });
});

test('keeps the whole text of a long title in the notes', () => {
  const title = 'x'.repeat(100);

  expect(readItem('Name,What,Amount', `Sam,${title},5`)).toMatchObject({
    title: title.slice(0, 80),
    notes: title,
  });
});
