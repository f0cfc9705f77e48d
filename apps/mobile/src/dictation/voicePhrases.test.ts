import { readFileSync } from 'node:fs';
import { SIRI_PHRASES } from './voicePhrases';

test.each(['en', 'es', 'hi', 'ar'])('shows a phrase that Siri knows in %s', (locale) => {
  const strings = readFileSync(`native/ios/${locale}.lproj/AppShortcuts.strings`, 'utf8');

  expect(strings.replaceAll('${applicationName}', 'IOU')).toContain(`= "${SIRI_PHRASES[locale]}";`);
});
