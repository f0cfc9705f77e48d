import { expect, test } from 'vitest';
import { parsePaymentIdentifier } from './paymentIdentifiers';

test.each([
  ['paypal', ' aishak ', 'aishak'],
  ['paypal', '@aishak', 'aishak'],
  ['paypal', 'PayPal.Me/aishak', 'aishak'],
  ['paypal', 'https://www.paypal.me/aishak/25USD', 'aishak'],
  ['paypal', 'https://paypal.me/aishak?country.x=US&locale.x=en_US', 'aishak'],
  ['paypal', 'https://www.paypal.com/paypalme/aishak', 'aishak'],
  ['upi', '\u200faisha.k@okhdfc', 'aisha.k@okhdfc'],
  ['upi', 'upi://pay?pn=Aisha&pa=aisha.k%40okhdfc&cu=INR', 'aisha.k@okhdfc'],
  ['venmo', '@Aisha-Khan', 'Aisha-Khan'],
  ['venmo', 'https://venmo.com/Aisha-Khan', 'Aisha-Khan'],
  ['venmo', 'https://account.venmo.com/u/Aisha-Khan', 'Aisha-Khan'],
  ['cashApp', '$aishak', 'aishak'],
  ['cashApp', 'https://cash.app/$aishak/10', 'aishak'],
])('reads the %s identifier from "%s"', (type, text, expectedIdentifier) => {
  expect(parsePaymentIdentifier(type, text)).toBe(expectedIdentifier);
});

test.each([
  ['paypal', 'aisha@example.com'],
  ['paypal', 'https://paypal.me.example.com/aishak'],
  ['paypal', 'https://paypal.me/'],
  ['upi', 'aisha'],
  ['venmo', 'https://venmo.com/code?user_id=123'],
  ['venmo', 'Aisha Khan'],
  ['cashApp', 'https://cash.app/download'],
  ['cashApp', '$25'],
])('finds no %s identifier in "%s"', (type, text) => {
  expect(parsePaymentIdentifier(type, text)).toBeNull();
});
