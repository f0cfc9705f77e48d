import { addAmountIncrease, addPayment, LOCALES } from '@iou/core';
import { TODAY } from '@iou/core/test';
import { expect, test } from 'vitest';
import { createTestLink } from '../../../../test/testLink';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

const PAYMENT_METHODS = {
  paypal: 'aishakhan',
  upi: 'aishakhan@okbank',
  venmo: 'aishakhan',
  cashApp: 'aishakhan',
  bankDetails: 'IBAN GB00 TEST',
};

async function getPage(path: string, acceptLanguage = 'en') {
  return (await server.request.get(path).set('Accept-Language', acceptLanguage).expect(200)).text;
}

test('the amount includes increases and payments', async () => {
  const { user, item, pagePath } = await createTestLink(server);
  const entry = { currency: 'USD', date: TODAY, note: null };
  await user.pushMutations([
    ...addAmountIncrease(item, { ...entry, amountMinorUnits: 25_50 }, user.getContext()),
    ...addPayment(item, { ...entry, amountMinorUnits: 40_00 }, user.getContext()),
  ]);

  expect(await getPage(pagePath)).toContain('$85.50');
});

test('shows no surname, person, contact, notes or payment methods', async () => {
  const { pagePath } = await createTestLink(server, {
    item: { contact: '+15550100', notes: 'Private note' },
    profile: { paymentMethods: PAYMENT_METHODS },
  });

  expect(await getPage(pagePath)).not.toMatch(/khan|Rivera|15550100|Private note|IBAN/i);
});

test('shows the payment methods once the owner turns them on', async () => {
  const profile = { paymentMethods: PAYMENT_METHODS };
  const { pagePath, showPaymentMethods } = await createTestLink(server, { profile });

  await showPaymentMethods();

  expect(await getPage(pagePath)).toContain('href="https://paypal.me/aishakhan/100USD"');
});

test('escapes markup in the title, the name and the bank details', async () => {
  const markup = '"><img/src=x>';
  const { pagePath, showPaymentMethods } = await createTestLink(server, {
    item: { title: markup },
    profile: { displayName: markup, paymentMethods: { ...PAYMENT_METHODS, bankDetails: markup } },
  });
  await showPaymentMethods();

  expect(await getPage(pagePath)).not.toContain('<img');
});

test('the link preview holds no amount, even when the title does', async () => {
  const item = { title: '777 for dinner', amountMinorUnits: 777_00 };
  const { pagePath } = await createTestLink(server, { item });

  expect((await getPage(pagePath)).split('</head>')[0]).not.toContain('777');
});

test('opening the page changes nothing', async () => {
  const { user, pagePath } = await createTestLink(server);
  const { version } = await user.pullChanges();

  await getPage(pagePath);

  expect((await user.pullChanges(version)).changes).toEqual([]);
});

test('is neither cached nor indexed, and sends no referrer', async () => {
  const { pagePath } = await createTestLink(server);

  expect((await server.request.get(pagePath)).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
  });
});

test.each([
  ['', 'ur-PK,en;q=0.8', 'lang="ur" dir="rtl"'],
  ['', 'fr,hi;q=0.5,en;q=0.4', 'lang="hi" dir="ltr"'],
  ['', 'fr', 'lang="en" dir="ltr"'],
  ['?lang=ar', 'es', 'lang="ar" dir="rtl"'],
  ['?lang=xx', 'es', 'lang="es" dir="ltr"'],
])('the query %j with Accept-Language %j gives %s', async (query, header, expectedAttributes) => {
  const { pagePath } = await createTestLink(server);

  expect(await getPage(`${pagePath}${query}`, header)).toContain(`<html ${expectedAttributes}>`);
});

test.each([
  ['es-MX', '12,345.67'],
  ['es-ES', '12.345,67'],
])('formats the amount for the region of %s', async (header, expectedAmount) => {
  const { pagePath } = await createTestLink(server, { item: { amountMinorUnits: 12_345_67 } });

  expect(await getPage(pagePath, header)).toContain(expectedAmount);
});

test.each([
  ['Pacific/Kiritimati', '2030-06-02'],
  ['America/Los_Angeles', '2030-06-01'],
  ['Unknown/Zone', '2030-06-01'],
])('at noon UTC the earliest date in %s is %s', async (timeZone, expectedDate) => {
  const offsetMs = Date.parse('2030-06-01T12:00Z') - Date.now();

  const page = await server.runWithClockOffset(offsetMs, async () =>
    getPage((await createTestLink(server, { profile: { timeZone } })).pagePath),
  );

  expect(page).toContain(`min="${expectedDate}"`);
});

test('addresses an owner without a name in a complete sentence', async () => {
  const { pagePath } = await createTestLink(server, { profile: { displayName: '' } });

  expect(await getPage(pagePath)).toContain('Only the sender sees your answer.');
});

test.each(LOCALES)('with every text at its maximum, the %s page is under 15 KB', async (locale) => {
  const paymentMethods = { ...PAYMENT_METHODS, bankDetails: 'क'.repeat(500) };
  const { pagePath, showPaymentMethods } = await createTestLink(server, {
    item: { title: 'क'.repeat(80) },
    profile: { displayName: 'क'.repeat(80), paymentMethods },
  });
  await showPaymentMethods();

  expect(Buffer.byteLength(await getPage(pagePath, locale))).toBeLessThan(15_000);
});

test('serves every font that the page names', async () => {
  const { pagePath } = await createTestLink(server);
  const fontPaths = (await getPage(pagePath)).match(/\/fonts\/[^)]+/g);

  const responses = await Promise.all(fontPaths.map((path) => server.request.get(path)));

  expect(new Set(responses.map(({ type }) => type))).toEqual(new Set(['font/woff2']));
});
