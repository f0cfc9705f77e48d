import { LOCALES, type Locale } from '@iou/core';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { LEGAL_TEXTS } from './texts';

const server = await startTestServer();

function countParagraphs(locale: Locale) {
  const { privacy, terms } = LEGAL_TEXTS[locale];
  return Object.values({ ...privacy.sections, ...terms.sections }).map(({ length }) => length);
}

test.each([
  ['/terms', 'Terms of use'],
  ['/privacy', 'Privacy policy'],
])('serves %s without a session', async (path, expectedTitle) => {
  const response = await server.request.get(path).expect('Content-Type', /html/);

  expect(response.text).toContain(`<h1>${expectedTitle}</h1>`);
});

test("uses the browser's language and its direction", async () => {
  const response = await server.request.get('/privacy').set('Accept-Language', 'ar-EG, en;q=0.5');

  expect(response.text).toContain('<html lang="ar" dir="rtl">');
});

test("prefers the lang parameter to the browser's language", async () => {
  const response = await server.request.get('/terms?lang=es').set('Accept-Language', 'hi');

  expect(response.text).toContain('<h1>Condiciones de uso</h1>');
});

test('falls back to English for an unsupported language', async () => {
  const response = await server.request.get('/terms?lang=fr').set('Accept-Language', 'de');

  expect(response.text).toContain('<html lang="en"');
});

test.each(LOCALES.slice(1))('has every English paragraph in %s', (locale) => {
  expect(countParagraphs(locale)).toEqual(countParagraphs('en'));
});
