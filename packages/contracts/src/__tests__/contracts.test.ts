import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  type ByteRange,
  creditsLeft,
  emailSchema,
  extensionFor,
  foldForSearch,
  projectNameSchema,
  signInCodeSchema,
  subtractRanges,
} from '..';

test('an address and a code are taken as people type them', () => {
  expect(emailSchema.parse('  Site.Office@Example.COM\u00A0')).toBe('site.office@example.com');
  for (const typed of [' 123 456\n', '123-456', '１２３４５６'])
    expect(signInCodeSchema.parse(typed)).toBe('123456');
  expect(signInCodeSchema.safeParse('12345').success).toBe(false);
});

test('a week never has more credits left than its month', () => {
  const user = { subscriptionActive: true, creditsMonth: 741, creditsWeekUsed: 1 };
  expect(creditsLeft(user)).toEqual({ month: 4, week: 4 });
});

test('a search ignores case, accents and spacing', () => {
  expect(foldForSearch('  CAFÉ  Straße Łódź Ørsted ')).toBe('cafe strasse lodz orsted');
});

test('a project name is limited in characters, and must be storable', () => {
  const accepted = ['🪨'.repeat(200), '🪨'.repeat(201), ' ', 'a\0b', '\uD800'].map(
    (name) => projectNameSchema.safeParse(name).success,
  );
  expect(accepted).toEqual([true, false, false, false, false]);
});

test('a record cannot choose its own file ending', () => {
  expect(['IMAGE/JPEG', 'application/x-msdownload', 'text/html'].map(extensionFor)).toEqual([
    'jpg',
    'bin',
    'bin',
  ]);
});

test('subtracting ranges leaves exactly the bytes that no cut covers', () => {
  const range = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
    .map(([start, length]): ByteRange => [start, start + length]);
  const bytesOf = (ranges: ByteRange[]) =>
    ranges.flatMap(([start, end]) =>
      Array.from({ length: end - start }, (_, index) => start + index),
    );
  const whole: ByteRange[] = [
    [0, 15],
    [20, 45],
  ];
  fc.assert(
    fc.property(fc.array(range), (cuts) => {
      expect(bytesOf(subtractRanges(whole, cuts))).toEqual(
        bytesOf(whole).filter((byte) => !bytesOf(cuts).includes(byte)),
      );
    }),
    { seed: 20270108 },
  );
});
