import { expect, test } from 'vitest';
import { buildItem, TODAY } from '../../test';
import { addGreeting, addPaybackUrls, buildNudgeTemplate } from './nudgeMessage';

const STYLE = { tone: 'polite', locale: 'en', region: null } as const;
const FIRST_LINK = { title: 'Logo', url: 'https://iou.example/p/1' };
const SECOND_LINK = { title: 'Website', url: 'https://iou.example/p/2' };

test.each([
  ['polite', 'Sam Rivera', 'Hi Sam,'],
  ['professional', 'Blue Fern Studio', 'Hello Blue Fern Studio,'],
  ['friendly', '', 'Hello,'],
] as const)('greets in the %s tone for the name "%s"', (tone, personName, expectedGreeting) => {
  expect(addGreeting('Body', personName, { ...STYLE, tone })).toBe(`${expectedGreeting}\nBody`);
});

test('lists each item of a combined nudge', () => {
  const items = [
    buildItem({ title: 'Logo', promisedDate: '2027-01-09' }),
    buildItem({ title: 'Camera', kind: 'item' }),
  ] as const;

  expect(buildNudgeTemplate(items, STYLE, TODAY)).toContain(
    '\n• Logo: $100.00 (promised for January 9)\n• Camera\n\n',
  );
});

test('totals a combined nudge per currency', () => {
  const items = [buildItem(), buildItem(), buildItem({ currency: 'EUR' })] as const;

  expect(buildNudgeTemplate(items, STYLE, TODAY)).toContain('Total: €100.00 + $200.00');
});

test('appends one URL without its title', () => {
  expect(addPaybackUrls('Text', [FIRST_LINK], 'en')).toBe(
    'Text\n\nYou can answer here, no app needed:\nhttps://iou.example/p/1',
  );
});

test('labels each of several URLs with its title', () => {
  expect(addPaybackUrls('Text', [FIRST_LINK, SECOND_LINK], 'en')).toContain(
    '• Logo\nhttps://iou.example/p/1\n• Website\nhttps://iou.example/p/2',
  );
});

test('appends nothing without URLs', () => {
  expect(addPaybackUrls('Text', [], 'en')).toBe('Text');
});
