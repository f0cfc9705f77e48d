import { expect, test } from 'vitest';
import { parseNote } from '../../test/fixtures/quickAddParser';

test.each([
  ['Sam borrowed 20', 'Borrowed 20 from Sam'],
  ['Lent Sam 20', 'Sam lent me 20'],
  ["Sam hasn't sent me the 20", 'I need to send Sam 20'],
  ['Zoe bought my bike for 180', 'Zoe bought my lunch, 18'],
  ['Bought Sam a charger, 20', 'Bought a charger from Sam, 20'],
  ["Bought Sam's lunch, 20", "Bought Sam's couch, 20"],
  ['اشتريت لطلال كتاب بـ 20', 'اشتريت من طلال كتاب بـ 20'],
  ['Ana me debe 20', 'Le debo 20 a Ana'],
  ['पूजा को मेरे 300 देने हैं', 'मुझे पूजा को 300 देने हैं'],
  ['علی نے 300 لیے', 'علی سے 300 لیے'],
  ['استلفت مريم 300', 'استلفت من مريم 300'],
])('reads "%s" as receivable and "%s" as payable', (receivableText, payableText) => {
  expect(parseNote(receivableText).direction).toBe('receivable');
  expect(parseNote(payableText).direction).toBe('payable');
});

test.each([
  'Sam lent $50 to me',
  'Sam wants his drill back',
  'Told Freya I would proofread her CV',
  'Luis me cobra 300 de la luz',
  'राम को मुझसे 500 लेने हैं',
  'راشد کے 500 میری طرف ہیں',
  'خالد له علي 200',
])('reads the indirect wording of "%s" as payable', (text) => {
  expect(parseNote(text).direction).toBe('payable');
});

test('reads money that was taken from the writer and is to be collected as receivable', () => {
  expect(parseNote('राम ने मुझसे 500 लिए, वापस लेने हैं').direction).toBe('receivable');
});
