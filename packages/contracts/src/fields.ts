import * as z from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso.datetime();
export const countSchema = z.int().nonnegative();

export const sha256Schema = z
  .string()
  .regex(/^[0-9a-fA-F]{64}$/, 'must be 64 hexadecimal characters')
  .toLowerCase();

const FROM_1970_TO_2999 = /^(19[7-9]|2\d\d)\d-/;
const YEAR_RANGE = 'must be between the years 1970 and 2999';

/** A wall-clock time that keeps the UTC offset of the place where it was read. */
export const localTimeSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .regex(/T\d\d:\d\d:\d\d/, 'must include seconds')
  .regex(FROM_1970_TO_2999, YEAR_RANGE);
export const daySchema = z.iso.date().regex(FROM_1970_TO_2999, YEAR_RANGE);

/** Free text that PostgreSQL stores unchanged. The limit counts characters, not UTF-16 units. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'must not be empty')
    .refine((text) => [...text].length <= maxLength, `must be at most ${maxLength} characters`)
    .refine((text) => !/[\0\uD800-\uDFFF]/u.test(text), 'must be valid text with no NUL character')
    .meta({ maxLength });
}
