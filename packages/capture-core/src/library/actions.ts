import { isRefusal } from '@sitecairn/api-client';
import type { AccountParts } from '../account/parts';
import type { Capture } from '../captures/capture';
import { isFreeable, whyNotDeleteLocal } from '../captures/rules';
import { CoreError } from '../errors';
import type { Thumbnails } from '../intake/thumbnails';
import type { FileStore } from '../ports';
import { mapInBatches } from '../support/batches';

export type Verdict = 'match' | 'mismatch' | 'missing';

export interface RefileResult {
  /** Now in the project, also those that already were. */
  moved: number;
  refused: number;
}

export interface LibraryActions {
  /** Hashes the file again, and compares that with the digest from when it was captured. */
  verify(capture: Capture): Promise<Verdict>;
  /** `onProgress` hears how many have been dealt with, moved or not. */
  refile(
    ids: readonly string[],
    projectId: string,
    onProgress?: (done: number) => void,
  ): Promise<RefileResult>;
  retry(ids: readonly string[]): Promise<void>;
  /** Rejects unless the capture is delivered, or the server confirms now that it is backed up. */
  deleteLocal(capture: Capture): Promise<void>;
  /** Deletes the local copy of every delivered capture, and gives the bytes freed. */
  freeUpSpace(): Promise<number>;
}

export async function verifyFile(files: FileStore, capture: Capture): Promise<Verdict> {
  if (!(await files.stat(capture.localPath))) return 'missing';
  return (await files.sha256(capture.localPath)) === capture.sha256 ? 'match' : 'mismatch';
}

export function createLibraryActions(
  { api, diskSpace, files, library, projects, scope }: AccountParts,
  thumbnails: Thumbnails,
): LibraryActions {
  async function verify(capture: Capture): Promise<Verdict> {
    const verdict = await verifyFile(files, capture);
    const found = verdict !== 'missing';
    scope.run(() => library.apply(capture.id, { type: 'local_file_checked', found }));
    return verdict;
  }

  /** Gives the bytes freed, which are none when the file has to stay. */
  async function removeFile({ id }: Capture): Promise<number> {
    // The row goes first: a file left by a kill is cleared at launch, while the other order
    // would leave a row that claims a file.
    const capture = await library.apply(id, { type: 'local_deleted' });
    if (capture.localFile !== 'deleted') return 0;
    await files.remove(capture.localPath);
    return capture.sizeBytes;
  }

  async function deleteLocal({ id }: Capture): Promise<void> {
    const capture = library.get(id);
    if (!capture || whyNotDeleteLocal(capture) === 'only_copy') throw new CoreError('only_copy');
    await thumbnails.make(capture);
    if (capture.state !== 'delivered') {
      // Another phone may have deleted the backup, or the account, since this one last heard.
      await api.getCloudFile(id).catch((error: unknown) => {
        throw isRefusal(error, 'not_found') ? new CoreError('only_copy') : error;
      });
    }
    if ((await removeFile(capture)) === 0) throw new CoreError('only_copy');
    scope.run(diskSpace.check);
  }

  async function refile(
    ids: readonly string[],
    projectId: string,
    onProgress?: (done: number) => void,
  ): Promise<RefileResult> {
    const to = projects.filingFor(projectId);
    let done = 0;
    const captures = await mapInBatches(ids, async (id) => {
      const capture = await library.apply(
        id,
        { type: 'refiled', to },
        { type: 'project_confirmed' },
      );
      done += 1;
      onProgress?.(done);
      return capture;
    });
    const moved = captures.filter((capture) => capture.projectId === projectId).length;
    return { moved, refused: ids.length - moved };
  }

  async function retry(ids: readonly string[]): Promise<void> {
    await mapInBatches(ids, (id) => library.apply(id, { type: 'retried' }));
  }

  async function freeUpSpace(): Promise<number> {
    const sizes = await mapInBatches(library.list().filter(isFreeable), async (capture) => {
      // A thumbnail that is still waiting its turn could never be made afterwards.
      await thumbnails.make(capture);
      return removeFile(capture);
    });
    scope.run(diskSpace.check);
    return sizes.reduce((sum, size) => sum + size, 0);
  }

  // Closing the account waits for each change, so none writes over a reopened or erased library.
  return {
    verify,
    refile: (...asked) => scope.track(refile(...asked)),
    retry: (ids) => scope.track(retry(ids)),
    deleteLocal: (capture) => scope.track(deleteLocal(capture)),
    freeUpSpace: () => scope.track(freeUpSpace()),
  };
}
