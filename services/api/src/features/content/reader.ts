import type { ByteRange } from '@sitecairn/contracts';
import { and, eq, gt, sql } from 'drizzle-orm';
import { pMapIterable } from 'p-map';
import { prepared, type Queries } from '../../db/database';
import { type Segment, segments } from '../../db/schema';
import type { Storage } from '../../storage';

const SEGMENTS_PER_QUERY = 256;
const READ_AHEAD = 4;

export type Damage = 'vanished' | 'integrity';

/** The store answers, and bytes that are on record are not in it. */
export class DamagedContent extends Error {
  readonly damage: Damage;

  constructor(damage: Damage) {
    super(`Stored bytes are damaged: ${damage}.`);
    this.damage = damage;
  }
}

const segmentPage = prepared('segment_page', (db) =>
  db
    .select()
    .from(segments)
    .where(
      and(
        eq(segments.contentId, sql.placeholder('contentId')),
        gt(segments.endByte, sql.placeholder('position')),
      ),
    )
    .orderBy(segments.endByte)
    .limit(SEGMENTS_PER_QUERY),
);

async function* segmentsOver(
  db: Queries,
  contentId: string,
  [start, end]: ByteRange,
): AsyncIterable<Segment> {
  let position = start;
  while (position < end) {
    const page = await segmentPage(db).execute({ contentId, position });
    if (page.length === 0) throw new DamagedContent('vanished');
    for (const segment of page) {
      if (segment.startByte > position) throw new DamagedContent('vanished');
      yield segment;
      position = segment.endByte;
      if (position >= end) return;
    }
  }
}

/** The stored bytes of a range, in order. It holds a few segments in memory and no connection. */
export function readContent(
  { db, vault }: Storage,
  contentId: string,
  range: ByteRange,
): AsyncIterable<Buffer> {
  return pMapIterable(
    segmentsOver(db, contentId, range),
    async ({ startByte, endByte, blobName, blobStartByte }) => {
      const blob = await vault.get(contentId, blobName);
      if (!blob) throw new DamagedContent('vanished');
      if (blobStartByte + blob.length < endByte) throw new DamagedContent('integrity');
      return blob.subarray(
        Math.max(startByte, range[0]) - blobStartByte,
        Math.min(endByte, range[1]) - blobStartByte,
      );
    },
    { concurrency: READ_AHEAD },
  );
}
