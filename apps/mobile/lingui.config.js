const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'hi', 'ur', 'ar'],
  catalogs: [
    { path: '<rootDir>/src/i18n/locales/{locale}', include: ['src'], exclude: ['**/*.test.*'] },
  ],
  format: formatter({ origins: false }),
  compileNamespace: 'json',
};
