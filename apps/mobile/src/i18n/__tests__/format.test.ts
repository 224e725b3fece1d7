import { afterEach, expect, test, vi } from 'vitest';
import { createFormat } from '../format';
import { createI18n } from '..';

/** 01:23 on 1 July in Sydney. */
const sydney = { now: () => Date.parse('2027-06-30T15:23:00Z'), utcOffsetMinutes: () => 600 };
const format = createFormat(createI18n(['en-AU']).t, sydney, true);
const plain = (text: string) => text.replace(/\s/g, ' ');

afterEach(() => vi.unstubAllGlobals());

test('a capture keeps the time of the place where it was made', () => {
  const capturedAt = '2027-03-14T21:05:09-03:30';
  expect(format.siteTime(capturedAt)).toBe('21:05 (UTC-03:30)');
  expect(format.siteTime('2027-06-14T21:05:09+10:00')).toBe('21:05');
  expect(plain(format.siteMoment(capturedAt))).toBe('14 Mar 2027, 21:05:09 (UTC-03:30)');
  expect(plain(createFormat(createI18n([]).t, sydney, false).siteTime(capturedAt))).toBe(
    '9:05 PM (UTC-03:30)',
  );
});

test('today is the day where the phone is', () => {
  expect(['2027-07-01', '2027-06-30', '2027-06-29'].map(format.day)).toEqual([
    'Today',
    'Yesterday',
    'Tue, 29 Jun 2027',
  ]);
  expect(format.when('2027-06-30T14:30:00Z')).toBe('today at 00:30');
  expect(plain(format.when('2027-06-30T13:30:00Z'))).toBe('30 Jun 2027 at 23:30');
});

test('sizes and lengths read well at every scale', () => {
  const sizes = [0, 999, 1000, 1024 ** 2 - 1, 3_250_000, 200 * 1024 ** 2, 3_221_225_472];
  expect(plain(sizes.map(format.bytes).join(', '))).toBe(
    '0 B, 999 B, 1 KB, 1 MB, 3.1 MB, 200 MB, 3 GB',
  );
  expect([0, 59_999, 125_000, 3_600_000, 90_061_000].map(format.duration)).toEqual([
    '0:00',
    '0:59',
    '2:05',
    '1:00:00',
    '25:01:01',
  ]);
});

test.each([
  ['with', Intl],
  ['without', {}],
])('plurals are English on a Chinese phone %s Intl.PluralRules', (_, intl) => {
  vi.stubGlobal('Intl', intl);
  const { t } = createI18n(['zh-Hans-CN', 'ar-EG']);
  expect([0, 1, 2].map((count) => t('common.captures', { count }))).toEqual([
    '0 captures',
    '1 capture',
    '2 captures',
  ]);
});

test("a project's name stays text inside a sentence", () => {
  const name = '<b>R&D</b> {{name}} $t(common.back) $&';
  expect(createI18n(['en']).t('capture.project', { name })).toBe(`Project: ${name}`);
});
