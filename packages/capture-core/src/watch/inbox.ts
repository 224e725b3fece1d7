import { captureRecordSchema } from '@sitecairn/contracts';
import * as z from 'zod';
import type { AccountParts } from '../account/parts';
import { type CaptureOrigin, type Filing, TEMPORARY_FILING } from '../captures/capture';
import { mediaPath } from '../captures/paths';
import { newCapture } from '../captures/transition';
import { NO_PLACE } from '../intake/location';
import { recordOrigin } from '../intake/seal';
import { WATCH_INBOX_FOLDER, type WatchManifest } from '../ports';
import { coalesced } from '../support/turns';

const MANIFEST_ENDING = '.json';

const manifestSchema = captureRecordSchema
  .pick({
    captureId: true,
    sha256: true,
    mimeType: true,
    capturedAt: true,
    deviceModel: true,
    osVersion: true,
    durationMs: true,
  })
  .extend({
    version: z.literal(1),
    interruptReason: z
      .enum(['call', 'backgrounded', 'disk_full', 'system'])
      .nullable()
      .default(null),
  }) satisfies z.ZodType<WatchManifest>;
type Manifest = z.infer<typeof manifestSchema>;

function parseManifest(text: string): Manifest | null {
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

interface WatchInbox {
  /** Takes recordings into the library, now and as they arrive. */
  follow(): Promise<void>;
  /** Resolves once no recording is on its way from the inbox to the library. */
  drain(): Promise<void>;
}

/**
 * The watch keeps its copy until it is acknowledged, which happens only once the capture is stored
 * with the watch's digest.
 */
export function createWatchInbox(parts: AccountParts): WatchInbox {
  const { clock, files, filingLog, frozen, library, projects, scope, userId, watchLink } = parts;

  async function takeIn(manifest: Manifest, arrivedPath: string, filing: Filing): Promise<void> {
    const { captureId: id, sha256, durationMs, interruptReason, version, ...fromWatch } = manifest;
    const origin: CaptureOrigin = {
      id,
      ...fromWatch,
      ...(projects.isRemoved(filing.projectId) ? TEMPORARY_FILING : filing),
      ...NO_PLACE,
      type: 'audio',
      localPath: mediaPath(userId, { id, ...fromWatch }),
      source: 'watch',
    };
    const end = { durationMs, interruptReason };

    // An earlier try may have failed after moving the file.
    const path = (await files.stat(origin.localPath)) ? origin.localPath : arrivedPath;
    const sizeBytes = (await files.stat(path))?.sizeBytes;
    if (!sizeBytes || (await files.sha256(path)) !== sha256) return;

    await files.flush(path);
    await recordOrigin(files, origin, end);
    if (path !== origin.localPath) await files.move(path, origin.localPath);
    await files.flush(origin.localPath);
    await library.add(newCapture({ ...origin, ...end, sizeBytes, sha256 }, clock.now()));
  }

  async function receive(id: string): Promise<void> {
    const manifestPath = `${WATCH_INBOX_FOLDER}/${id}${MANIFEST_ENDING}`;
    const arrivedPath = `${WATCH_INBOX_FOLDER}/${id}.media`;
    const manifest = parseManifest(await files.readText(manifestPath));

    if (manifest?.captureId === id && !library.get(id)) {
      const filing = await filingLog.filingAt(Date.parse(manifest.capturedAt), userId);
      if (!filing) return;
      await takeIn(manifest, arrivedPath, filing);
    }

    // The manifest goes last, because the link delivers this recording again only once it is gone.
    await files.remove(arrivedPath);
    await files.remove(manifestPath);
    const stored = library.get(id);
    await (stored ? watchLink.acknowledge(id, stored.sha256) : watchLink.requestAgain(id));
  }

  const drain = coalesced(async () => {
    for (const name of await files.list(WATCH_INBOX_FOLDER)) {
      if (scope.signal.aborted || frozen.getState()) return;
      if (name.endsWith(MANIFEST_ENDING))
        await receive(name.slice(0, -MANIFEST_ENDING.length)).catch(parts.reportError);
    }
  });

  return {
    drain,
    follow() {
      for (const watch of [watchLink.watch, parts.foreground.subscribe, frozen.subscribe])
        scope.own(watch(() => scope.run(drain)));
      return drain();
    },
  };
}
