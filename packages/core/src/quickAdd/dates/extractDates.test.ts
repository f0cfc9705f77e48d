import { expect, test } from 'vitest';
import { parseNote } from '../../../test/fixtures/quickAddParser';

test.each([
  ['Friday', '2027-01-15'],
  ['next week on Friday', '2027-01-22'],
  ['by the 5th', '2027-02-05'],
  ['by Jan 2', '2028-01-02'],
  ['by Feb 29', '2028-02-29'],
  ['end of next month', '2027-02-28'],
  ['the last Friday of March', '2027-03-26'],
  ['in 5-7 business days', '2027-01-20'],
  ['two weeks from Friday', '2027-01-29'],
  ['Friday the 22nd', '2027-01-22'],
  ['Saturday, the 3rd of July', '2027-07-03'],
  ['the twentieth of next month', '2027-02-20'],
  ['March 5 next year', '2028-03-05'],
  ['2 days before March 5', '2027-03-03'],
  ['Mar/10/2028', '2028-03-10'],
  ['3 / 10 / 2028', '2028-03-10'],
  ['in 48 hours', '2027-01-15'],
  ['in half a year', '2027-07-13'],
  ['due EOM', '2027-01-31'],
  ['الاثنين الثاني من سبتمبر', '2027-09-13'],
  ['pasado mañana', '2027-01-15'],
  ['el treinta y uno de marzo', '2027-03-31'],
  ['अगले महीने की 5 तारीख', '2027-02-05'],
  ['دو ہفتے بعد', '2027-01-27'],
  ['الخامس عشر من شباط', '2027-02-15'],
])('reads "%s" as the promised date %s', (text, promisedDate) => {
  expect(parseNote(text)).toMatchObject({ promisedDate, startedAt: null });
});

test("reads today's weekday as next week", () => {
  expect(parseNote('Sam owes me 50 Wednesday').promisedDate).toBe('2027-01-20');
});

test.each([
  ['Lent Sam 50 on 3 May', '2026-05-03'],
  ['Sam owes me 50 since Monday', '2027-01-11'],
  ['Emailed Fiona on Monday', '2027-01-11'],
  ['hace dos semanas le presté 50 a Ana', '2026-12-30'],
  ['कल रोहन को 300 दिए थे', '2027-01-12'],
  ['سلفت خالد 200 قبل ثلاثة أيام', '2027-01-10'],
])('reads the past date of "%s" as the start date', (text, startedAt) => {
  expect(parseNote(text)).toMatchObject({ startedAt, promisedDate: null });
});

test('gives each clause its own tense', () => {
  expect(parseNote('Lent Gus 60 on Monday, he pays on Monday')).toMatchObject({
    startedAt: '2027-01-11',
    promisedDate: '2027-01-18',
  });
});

test('reads a missed deadline as the promised date', () => {
  expect(parseNote('Sam owes me 50, due last Friday').promisedDate).toBe('2027-01-08');
});

test.each([
  ['US', '2027-03-04'],
  ['GB', '2027-04-03'],
])('orders a numeric date as in the region %s', (region, expected) => {
  expect(parseNote('Sam owes me 50 by 3/4', { region }).promisedDate).toBe(expected);
});

test('leaves a date that does not exist empty', () => {
  expect(parseNote('Sam owes me 50 by February 30')).toMatchObject({
    amountMinorUnits: 50_00,
    promisedDate: null,
  });
});

test.each([
  'Liam owes me 50, was due Jan 5',
  'Liam was supposed to pay me 50 by Jan 5',
  'Iván tenía que pagarme 700 el 5 de enero',
  'दीपक को 5 जनवरी को 900 देने थे',
  'كان المفروض حسن يدفع 900 يوم 5 يناير',
])('reads the past obligation of "%s" as a missed date, not as next year', (text) => {
  expect(parseNote(text)).toMatchObject({ promisedDate: '2027-01-05', startedAt: null });
});

test.each([
  'Sam owes me 30 for dinner on Saturday, he pays Monday',
  'Sam was supposed to pay 30 on Friday but will pay Monday',
])('prefers the date with a future verb in "%s"', (text) => {
  expect(parseNote(text).promisedDate).toBe('2027-01-18');
});

test('leaves two alternative promised dates empty', () => {
  expect(parseNote('Greg will pay me 60 Friday or Monday').promisedDate).toBeNull();
});

test.each([
  'Sam owes me 45 for dinner from Saturday',
  'Carlos me debe 450 de la cena del sábado',
  'राम से कल के खाने के 300 लेने हैं',
])('does not take the date of the reason in "%s" for a promise', (text) => {
  expect(parseNote(text).promisedDate).toBeNull();
});

test.each([
  'Holly promised 45 by Jan 8',
  'Beth was going to pay me 90 on Jan 8',
  'Gaby me iba a pagar 500 el 8 de enero',
  'جنید نے کہا تھا 8 جنوری کو 2500 دے گا',
])('reads the recent date of the reported promise "%s" as missed', (text) => {
  expect(parseNote(text).promisedDate).toBe('2027-01-08');
});

test('reads a distant date of a reported promise as its next occurrence', () => {
  expect(parseNote('Holly promised 45 by Sep 1').promisedDate).toBe('2027-09-01');
});

test('gives a date after a conjunction the tense of the shared verb', () => {
  expect(parseNote('Lent Sam my drill and ladder on Monday')).toMatchObject({
    startedAt: '2027-01-11',
    promisedDate: null,
  });
});

test('skips a negated date', () => {
  expect(parseNote('Greg will pay me 60 not Friday but Monday').promisedDate).toBe('2027-01-18');
});
