import { expect, test } from 'vitest';
import { parseNote } from '../../test/fixtures/quickAddParser';

test.each([
  '[1/12/27, 9:42:10\u202fAM] Mike Chen: ',
  '\u200e[23:10, 12/01/2027] ~ Mike Chen: ',
  '12/01/2027, 8:03 pm - Mike Chen: ',
  '[١٢/١/٢٠٢٧، ٩:٤٢ م] Mike Chen: ',
  'Mike Chen, [12.01.2027 21:42]\n',
  'Mike Chen: ',
])('reads the sender after the header %j as the debtor', (header) => {
  expect(parseNote(`${header}I'll pay you 45 on Friday`)).toMatchObject({
    personName: 'Mike Chen',
    direction: 'receivable',
    amountMinorUnits: 45_00,
    promisedDate: '2027-01-15',
    startedAt: null,
  });
});

test.each(['you still owe me 15', 'I lent you 15', 'I paid for your ticket, 15', 'te presté 15'])(
  'reads the message "%s" as payable',
  (body) => {
    expect(parseNote(`[10:15, 13/01/2027] Jo: ${body}`).direction).toBe('payable');
  },
);

test("reads only the last sender's messages of a conversation", () => {
  const text = '[9:00, 13/01/2027] Aisha: you owe me 50\n[9:05, 13/01/2027] Jo: I can send 30';

  expect(parseNote(text)).toMatchObject({ personName: 'Jo', amountMinorUnits: 30_00 });
});

test('does not take the label of a note for a sender', () => {
  expect(parseNote("Reminder: I'll pay Sam 20")).toMatchObject({
    personName: 'Sam',
    direction: 'payable',
  });
});

test('reads the speaker of a quotation as the sender', () => {
  expect(parseNote('Sam Rivera: “paying Kate first, then 20 on Friday”')).toMatchObject({
    personName: 'Sam Rivera',
    direction: 'receivable',
  });
});
