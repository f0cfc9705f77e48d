import { readFileSync } from 'node:fs';
import { LOCALES } from '@iou/core';
import appConfig from '../../app.config';

const [, { widgets }] = appConfig.plugins.find(([name]) => name === 'expo-widgets');

test.each(LOCALES)('translates each description of the iOS widget gallery into %s', (locale) => {
  const strings = readFileSync(`native/ios-widgets/${locale}.lproj/Localizable.strings`, 'utf8');

  expect(strings.match(/(?<=^").+(?=" = )/gm)).toEqual(
    widgets.map(({ description }) => description),
  );
});
