import { idSchema } from '@sitecairn/contracts';
import { and, eq } from 'drizzle-orm';
import { type Capture, captures, thumbnails } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { HOUR_MS } from '../../time';

export interface PreviewLink {
  key: string;
  view: string;
  expires: string;
  signature: string;
}

/** A link lasts one to two hours, and stays the same within an hour so that an image cache can use it. */
export function previewUrl(
  { signer, clock, publicUrl }: Services,
  { contentId }: Capture,
  view: 'original' | 'thumbnail',
): string {
  const expires = String(((Math.floor(clock.now().getTime() / HOUR_MS) + 2) * HOUR_MS) / 1000);
  const query = new URLSearchParams({
    expires,
    signature: signer.sign('media', contentId, view, expires),
  });
  return `${publicUrl}/media/${contentId}/${view}?${query}`;
}

export async function followLink(
  { db, signer, clock }: Services,
  { key, view, expires, signature }: PreviewLink,
): Promise<Capture> {
  if (
    !signer.matches(signature, 'media', key, view, expires) ||
    Number(expires) * 1000 <= clock.now().getTime()
  ) {
    throw new Refusal('invalid_link', 'This link has expired or was altered. Ask for a new one.');
  }
  const [capture] = await db
    .select()
    .from(captures)
    .where(and(eq(captures.contentId, idSchema.parse(key)), eq(captures.backup, 'stored')));
  if (!capture) throw new Refusal('not_found', 'This backup no longer exists.');
  return capture;
}

export async function loadThumbnail(
  { db }: Services,
  { uploadId }: Capture,
): Promise<Uint8Array<ArrayBuffer>> {
  const [thumbnail] = await db.select().from(thumbnails).where(eq(thumbnails.uploadId, uploadId));
  if (!thumbnail) throw new Refusal('not_found', 'This backup has no thumbnail.');
  return new Uint8Array(thumbnail.jpeg);
}
