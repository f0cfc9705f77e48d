import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildAppUrl, buildQuickAddPath, resolveAppUrl } from './deepLinks';

test.each([
  ['iou://', '/'],
  ['iou:///', '/'],
  ['iou://quick-add', '/quick-add'],
  ['IOU:///quick-add/', '/quick-add'],
  ['iou://quick-add?text=Sam+owes%20me&save=true', '/quick-add?text=Sam%20owes%20me'],
  ['iou://quick-add?text=50%', '/quick-add?text=50%25'],
  ['iou://items/3f2a-01', '/items/3f2a-01'],
])('opens %s at %s', (url, expectedPath) => {
  expect(resolveAppUrl(url)).toBe(expectedPath);
});

test.each(['iou://nowhere', 'iou://items/3f2a/resolve', 'iou://items/../settings'])(
  'opens the not-found screen for %s',
  (url) => {
    expect(resolveAppUrl(url)).toBe('/not-found');
  },
);

test.each([
  'iou://expo-sharing',
  'iou://expo-development-client/?url=x',
  'com.googleusercontent.apps.1:/oauth2callback',
  '',
])('does not navigate for "%s"', (url) => {
  expect(resolveAppUrl(url)).toBeNull();
});

test('keeps any Quick Add text through its URL', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const path = buildQuickAddPath(text);
      expect(resolveAppUrl(buildAppUrl(path))).toBe(path);
    }),
    { seed: 1 },
  );
});

test('cuts overlong Quick Add text without splitting an emoji', () => {
  const text = 'a'.repeat(1999);

  expect(buildQuickAddPath(`${text}😀`)).toBe(`/quick-add?text=${text}`);
});
