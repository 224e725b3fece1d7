import { createHmac, timingSafeEqual } from 'node:crypto';

/** Each signature starts with its purpose, so one made for one use is worthless for another. */
type Message = [purpose: 'code' | 'limit' | 'media' | 'calendar', ...fields: (string | number)[]];

export interface Signer {
  sign(...message: Message): string;
  matches(signature: string, ...message: Message): boolean;
}

export function createSigner(secret: string): Signer {
  const sign = (...message: Message): string =>
    createHmac('sha256', secret).update(JSON.stringify(message)).digest('hex');
  return {
    sign,
    matches(signature, ...message) {
      const given = Buffer.from(signature);
      const expected = Buffer.from(sign(...message));
      return given.length === expected.length && timingSafeEqual(given, expected);
    },
  };
}
