import { expect, test } from 'vitest';
import { buildDraftUrl, getDraftTargets } from './messageDrafts';

const CONTENT = { subject: 'A & B', body: 'Pay #1?\n&cc=x' };

test.each([
  ['+1 (212) 555-0142', null, '12125550142'],
  ['0300 1234567', 'PK', '923001234567'],
  ['0091 98765 43210', 'ES', '919876543210'],
  ['٠٥٠١٢٣٤٥٦٧', 'SA', '966501234567'],
  ['\u202a+34 612 34 56 78\u202c', 'US', '34612345678'],
])('offers WhatsApp and SMS for %s in region %s', (contact, region, expectedDigits) => {
  expect(getDraftTargets(contact, region)).toEqual([
    { channel: 'whatsApp', address: expectedDigits },
    { channel: 'sms', address: `+${expectedDigits}` },
  ]);
});

test.each([null, 'US', 'ZZ'])('offers only SMS for a foreign national number in %s', (region) => {
  expect(getDraftTargets('0300 1234567', region)).toEqual([
    { channel: 'sms', address: '03001234567' },
  ]);
});

test('offers mail for an email address', () => {
  expect(getDraftTargets(' sam@example.com ', 'US')).toEqual([
    { channel: 'mail', address: 'sam@example.com' },
  ]);
});

test.each(['@sam', 'ask at reception', 'flat 12'])('offers nothing for "%s"', (contact) => {
  expect(getDraftTargets(contact, 'US')).toEqual([]);
});

test.each([
  ['whatsApp', '1555', 'ios', 'https://wa.me/1555?text=Pay%20%231%3F%0A%26cc%3Dx'],
  ['sms', '+1555', 'ios', 'sms:+1555&body=Pay%20%231%3F%0A%26cc%3Dx'],
  ['sms', '+1555', 'android', 'sms:+1555?body=Pay%20%231%3F%0A%26cc%3Dx'],
  [
    'mail',
    'a?b@c.de',
    'ios',
    'mailto:a%3Fb@c.de?subject=A%20%26%20B&body=Pay%20%231%3F%0D%0A%26cc%3Dx',
  ],
] as const)('encodes a %s draft to %s on %s', (channel, address, platform, expectedUrl) => {
  expect(buildDraftUrl({ channel, address }, CONTENT, platform)).toBe(expectedUrl);
});

test('drops an unpaired surrogate from a draft', () => {
  const content = { subject: '', body: 'Hi\ud83d' };

  expect(buildDraftUrl({ channel: 'sms', address: '1' }, content, 'android')).toBe('sms:1?body=Hi');
});
