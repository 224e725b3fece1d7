import * as z from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

/** One line of ASCII, so a write that is cut short can never split a character. */
export function encodeStored(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value }).replace(
    /[\u0080-\uFFFF]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** `null` for text that is missing or damaged. */
export function decodeStored<T>(schema: z.ZodType<T>, text: string | null | undefined): T | null {
  if (!text) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return null;
  }
}
