import { expect, test } from 'vitest';
import { TODAY } from '../../test';
import { selectMessageIndex } from './selectMessage';

const CONTEXT = { referenceDate: TODAY, locale: 'en', region: 'US', defaultCurrency: 'USD' };
const buildMessages = (bodies) => bodies.map((body) => ({ sender: 'Sam Rivera', body }));

test.each([
  ['Great show last night', "I'll send you the $60 on Friday", 'See you tomorrow'],
  ['We are 4 for dinner', 'I still have your camera, bringing it back Monday', 'Table at 8'],
  ['Hola, ¿qué tal?', 'Te hago el bizum de 22 € mañana', 'Gracias'],
  ['कैसे हो', 'तुम्हारे ₹500 सोमवार को दे दूंगा', 'ठीक है'],
])('selects the obligation between "%s" and other small talk', (...bodies) => {
  expect(selectMessageIndex(buildMessages(bodies), CONTEXT)).toBe(1);
});

test('selects the later of two equally complete messages', () => {
  const messages = buildMessages(["I'll pay you $60 Friday", "I'll pay you $60 Monday"]);

  expect(selectMessageIndex(messages, CONTEXT)).toBe(1);
});
