import { createLanguage } from './language';

test('joins English caption parts with a middle dot', () => {
  expect(createLanguage('en', 'US').formatter.joinParts(['Sam', '5'])).toBe('Sam · 5');
});

test('joins Arabic caption parts with a comma, which cannot be read as a zero', () => {
  expect(createLanguage('ar', 'SA').formatter.joinParts(['سامي', '٥'])).toBe('سامي، ٥');
});
