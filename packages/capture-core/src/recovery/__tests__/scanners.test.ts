import { sample } from '@sitecairn/test/harness/node-ports';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import boundaries from '../../../../../test/samples/boundaries.json';
import { scanAdts } from '../scan-adts';
import { scanJpeg } from '../scan-jpeg';
import { scanMp4 } from '../scan-mp4';

const SEEDED = { seed: 20270108, numRuns: 400 };

const fileOf = (bytes: Uint8Array) => ({
  sizeBytes: bytes.length,
  read: async (start: number, end: number) => bytes.subarray(start, end),
});

describe.for([
  ['tone.aac', scanAdts],
  ['fragmented.mp4', scanMp4],
  ['fragmented.mov', scanMp4],
] as const)('%s', ([name, scan]) => {
  const bytes = sample(name);
  const { endBytes, durationsMs } = boundaries[name];
  const nearAnEnd = fc
    .tuple(fc.constantFrom(...endBytes), fc.integer({ min: -9, max: 9 }))
    .map(([end, step]) => Math.min(end + step, bytes.length - 1));
  const anyCut = fc.oneof(fc.integer({ min: 1, max: bytes.length - 1 }), nearAnEnd);

  test('cut at any byte, keeps just its whole frames or fragments, with their duration', () =>
    fc.assert(
      fc.asyncProperty(anyCut, async (cut) => {
        const whole = await scan(fileOf(bytes.subarray(0, cut)));
        const last = endBytes.findLastIndex((end) => end <= cut);
        expect(whole?.sizeBytes ?? 0).toBe(endBytes[last] ?? 0);
        expect(Math.abs((whole?.durationMs ?? 0) - (durationsMs[last] ?? 0))).toBeLessThanOrEqual(
          1,
        );
      }),
      SEEDED,
    ));

  test('loses nothing when it is whole', async () => {
    expect((await scan(fileOf(bytes)))?.sizeBytes).toBe(bytes.length);
  });

  test('gives up the zeros that a power cut leaves', async () => {
    const padded = Buffer.concat([bytes.subarray(0, endBytes[3]), Buffer.alloc(300_000)]);
    expect((await scan(fileOf(padded)))?.sizeBytes).toBe(endBytes[3]);
  });

  test('is not recognised, so never trimmed, when good media follows damage', async () => {
    expect(
      await scan(fileOf(Buffer.from(bytes).fill(0, endBytes[2], endBytes[2] + 20))),
    ).toBeNull();
  });

  test('damaged anywhere, never makes its scanner throw', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 4), fc.nat(255), async (at, value) => {
        const whole = await scan(fileOf(Buffer.from(bytes).fill(value, at, at + 4)));
        expect(whole?.sizeBytes ?? 0).toBeLessThanOrEqual(bytes.length);
      }),
      SEEDED,
    ));
});

test('a QuickTime file whose indexes follow their data ends at its last index', async () => {
  const bytes = sample('fragmented.mov');
  const { endBytes, durationsMs } = boundaries['fragmented.mov'];
  const fragments = endBytes.slice(0, -1).map((start, index) => {
    const moof = Buffer.from(bytes.subarray(start, start + bytes.readUInt32BE(start)));
    for (let at = moof.indexOf('tfhd'); at > 0; at = moof.indexOf('tfhd', at + 1)) {
      moof.writeUInt32BE(moof.readUInt32BE(at + 16) - moof.length, at + 16);
    }
    return Buffer.concat([bytes.subarray(start + moof.length, endBytes[index + 1]), moof]);
  });
  const reordered = Buffer.concat([bytes.subarray(0, endBytes[0]), ...fragments]);

  const whole = await scanMp4(fileOf(reordered.subarray(0, endBytes[4] - 10)));

  expect([whole?.sizeBytes, Math.round(whole!.durationMs!)]).toEqual([endBytes[3], durationsMs[3]]);
});

test.for([
  ['plain.m4a', scanMp4],
  ['photo.jpg', scanJpeg],
] as const)('%s is recognised only when whole', async ([name, scan]) => {
  const bytes = sample(name);
  expect((await scan(fileOf(bytes)))?.sizeBytes).toBe(bytes.length);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (cut) => {
      expect(await scan(fileOf(bytes.subarray(0, cut)))).toBeNull();
    }),
    SEEDED,
  );
});

test('an unfragmented MP4 keeps the samples that follow its index, and gives the indexed duration', async () => {
  const killed = Buffer.concat([sample('plain.m4a'), sample('tone.aac')]);
  const whole = await scanMp4(fileOf(killed));
  expect([whole?.sizeBytes, Math.round(whole!.durationMs! / 100)]).toEqual([killed.length, 20]);
});
