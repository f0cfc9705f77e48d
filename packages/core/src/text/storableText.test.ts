import { expect, test } from 'vitest';
import { truncateText } from './storableText';

test('does not cut inside an emoji', () => {
  expect(truncateText('ab👋', 3)).toBe('ab');
});
