import { expect, test } from 'vitest';
import { parseNote } from '../../test/fixtures/quickAddParser';

test.each([
  ['Sam borrowed 20', 'Borrowed 20 from Sam'],
  ['Lent Sam 20', 'Sam lent me 20'],
  ["Sam hasn't sent me the 20", 'I need to send Sam 20'],
  ['Ana me debe 20', 'Le debo 20 a Ana'],
  ['पूजा को मेरे 300 देने हैं', 'मुझे पूजा को 300 देने हैं'],
  ['علی نے 300 لیے', 'علی سے 300 لیے'],
  ['استلفت مريم 300', 'استلفت من مريم 300'],
])('reads "%s" as receivable and "%s" as payable', (receivableText, payableText) => {
  expect(parseNote(receivableText).direction).toBe('receivable');
  expect(parseNote(payableText).direction).toBe('payable');
});
