import { expect, test } from 'vitest';
import { readSharedText } from './readSharedText';

const OWNER_NAME = 'Aisha Khan';

test('keeps a short note as one message', () => {
  expect(readSharedText('Sam owes me 50\nfor tickets', OWNER_NAME)).toEqual([
    { sender: null, body: 'Sam owes me 50 for tickets' },
  ]);
});

test('splits copied chat lines into messages', () => {
  const text = '\u200e[1/13/27, 9:41 AM] Sam: hey\r\n[1/13/27, 9:42 AM] Sam: I owe you\r\n60';

  expect(readSharedText(text, OWNER_NAME)).toEqual([
    { sender: 'Sam', body: 'hey' },
    { sender: 'Sam', body: 'I owe you 60' },
  ]);
});

test.each(['aisha khan', 'You'])('gives a line from "%s" no sender', (sender) => {
  expect(readSharedText(`[1/13/27, 9:41] ${sender}: hey`, OWNER_NAME)[0].sender).toBeNull();
});

test('splits long text into paragraphs', () => {
  const text = `${'Thank you for your order. '.repeat(10)}\n\nYour refund is on its way.`;

  expect(readSharedText(text, OWNER_NAME).at(-1).body).toBe('Your refund is on its way.');
});

test('keeps the last 100 messages of an exported chat', () => {
  const lines = Array.from({ length: 20_000 }, (_, index) => `[1/13/27, 9:41] Sam: line ${index}`);

  const messages = readSharedText(lines.join('\n'), OWNER_NAME);

  expect([messages.length, messages.at(-1).body]).toEqual([100, 'line 19999']);
});

test('finds no message in text without words', () => {
  expect(readSharedText(' 👍\n', OWNER_NAME)).toEqual([]);
});
