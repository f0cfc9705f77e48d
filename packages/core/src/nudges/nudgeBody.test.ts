import { describe, expect, test } from 'vitest';
import { buildItem, buildNudgeEvent, buildPayment, TODAY } from '../../test';
import { addDays } from '../calendar';
import { ITEM_KINDS, NUDGE_TONES } from '../contracts';
import type { Item } from '../items';
import { LOCALES } from '../locales';
import { removeBidiControls } from '../text';
import { buildNudgeBody } from './nudgeBody';
import { countWords, MAX_NUDGE_WORD_COUNT } from './nudgeContracts';
import { getNudgeFacts } from './nudgeFacts';
import { formatNudgeDate, type NudgeStyle } from './phraseFormatter';

const NO_AMOUNT = { amountMinorUnits: null, currency: null };

function buildBody(item: Partial<Item>, style: Partial<NudgeStyle> = {}, variantIndex = 0) {
  const facts = getNudgeFacts(buildItem(item), TODAY);
  return buildNudgeBody(
    facts,
    { tone: 'polite', locale: 'en', region: null, ...style },
    variantIndex,
  );
}

test('states the remaining amount and the title', () => {
  expect(buildBody({ payments: [buildPayment({ amountMinorUnits: 40_00 })] })).toBe(
    'I hope your week is going well. Thanks for what you’ve paid so far. There’s still $60.00 open for “Concert tickets”. Could you let me know when you can send it? Thank you!',
  );
});

test('asks to confirm a promised date that has not passed', () => {
  expect(buildBody({ promisedDate: TODAY }, { tone: 'firm' })).toContain(
    'We agreed on January 13, and I expect it by then. Thank you.',
  );
});

test('includes the year of a promised date in another year', () => {
  expect(buildBody({ promisedDate: '2026-12-31' })).toContain('December 31, 2026');
});

test('formats the amount and the date for the region', () => {
  const item = { currency: 'INR', amountMinorUnits: 125_000_00, promisedDate: '2027-01-09' };

  expect(buildBody(item, { region: 'IN' })).toMatch(/₹1,25,000\.00 .* 9 January/);
});

test('does not ask for the value of a lent item', () => {
  expect(buildBody({ kind: 'item', title: 'Camera' })).not.toContain('$');
});

test('asks for the amount of an item of kind "other"', () => {
  expect(buildBody({ kind: 'other' })).toContain('$100.00');
});

test('omits the amount of an item that is paid in full', () => {
  expect(buildBody({ payments: [buildPayment({ amountMinorUnits: 100_00 })] })).not.toContain('$');
});

test('does not quote a title that is only the name of the kind', () => {
  expect(buildBody({ title: 'Dinero' })).toContain('$100.00 open for what I covered.');
});

test('keeps placeholders and replacement patterns in a title as text', () => {
  expect(buildBody({ title: '{amount} $& <b>' })).toContain('“{amount} $& <b>”');
});

test('refers to an earlier nudge', () => {
  expect(buildBody({ events: [buildNudgeEvent(TODAY)] })).toContain('my earlier message');
});

test('ignores a voided nudge', () => {
  expect(buildBody({ events: [{ ...buildNudgeEvent(TODAY), voidedAt: 1 }] })).toBe(buildBody({}));
});

test('keeps the left-to-right mark after US$ in an Arabic message', () => {
  expect(buildBody({}, { locale: 'ar', region: 'SA' })).toContain('US$\u200e');
});

test('isolates a Latin title in an Arabic message', () => {
  expect(buildBody({}, { locale: 'ar' })).toContain('\u2068Concert tickets\u2069');
});

test.each([
  [3, '3 أيام'],
  [11, '11 يومًا'],
  [100, '100 يوم.'],
  [103, '103 أيام'],
])('uses the Arabic plural form for %i waiting days', (dayCount, expectedText) => {
  const item = { startedAt: addDays(TODAY, -dayCount) };

  expect(buildBody(item, { locale: 'ar', region: 'MA', tone: 'firm' })).toContain(expectedText);
});

describe.each(LOCALES)('in locale %s', (locale) => {
  const styles = NUDGE_TONES.map((tone) => ({ tone, locale, region: null }));
  const buildAllBodies = (item: Partial<Item>) =>
    styles.flatMap((style) => ITEM_KINDS.map((kind) => buildBody({ kind, ...item }, style)));

  test('has a distinct message for each tone and kind', () => {
    expect(new Set(buildAllBodies(NO_AMOUNT)).size).toBe(NUDGE_TONES.length * ITEM_KINDS.length);
  });

  test.each(['2027-01-09', '2027-01-20'])('mentions the promised date %s', (promisedDate) => {
    const expectedDate = formatNudgeDate(promisedDate, TODAY, styles[0]!);

    for (const body of buildAllBodies({ promisedDate })) expect(body).toContain(expectedDate);
  });

  test.each([{}, NO_AMOUNT])('includes the title and fills every placeholder', (item) => {
    for (const body of buildAllBodies(item)) {
      expect(removeBidiControls(body)).toMatch(/^[^{]*Concert tickets[^{]*$/);
    }
  });

  test.each(styles)('has six wordings of the $tone tone', (style) => {
    const bodies = [0, 1, 2, 3, 4, 5].map((variantIndex) => buildBody({}, style, variantIndex));

    expect(new Set(bodies).size).toBe(6);
  });

  test('stays within the word limit for the longest title', () => {
    const item = { title: 'a '.repeat(40), promisedDate: '2026-12-31', payments: [buildPayment()] };

    const wordCounts = buildAllBodies(item).map(countWords);

    expect(Math.max(...wordCounts)).toBeLessThanOrEqual(MAX_NUDGE_WORD_COUNT);
  });
});
