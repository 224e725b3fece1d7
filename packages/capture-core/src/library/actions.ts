import { isRefusal } from '@sitecairn/api-client';
import type { AccountParts } from '../account/parts';
import type { Capture } from '../captures/capture';
import { isFreeable, whyNotDeleteLocal } from '../captures/rules';
import { CoreError, isRemoteError } from '../errors';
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
  refile(ids: readonly string[], projectId: string): Promise<RefileResult>;
  retry(ids: readonly string[]): Promise<void>;
  /** Rejects with `only_copy` unless the capture is delivered or backed up. */
  deleteLocal(capture: Capture): Promise<void>;
  /** Deletes the local copy of every delivered capture, and gives the bytes freed. */
  freeUpSpace(): Promise<number>;
}

export async function verifyFile(files: FileStore, capture: Capture): Promise<Verdict> {
  if (!(await files.stat(capture.localPath))) return 'missing';
  return (await files.sha256(capture.localPath)) === capture.sha256 ? 'match' : 'mismatch';
}

export function createLibraryActions({
  api,
  files,
  library,
  projects,
}: AccountParts): LibraryActions {
  async function removeFile({ id }: Capture): Promise<number> {
    // The row goes first: a file left by a kill is cleared at launch, while the other order
    // would leave a row that claims a file.
    const capture = await library.apply(id, { type: 'local_deleted' });
    if (capture.localFile === 'present') throw new CoreError('only_copy');
    await files.remove(capture.localPath);
    return capture.sizeBytes;
  }

  /** Another phone may have deleted the backup a moment ago. Offline, the last word stands. */
  async function recheckBackup({ id }: Capture): Promise<void> {
    try {
      await api.getCloudFile(id);
    } catch (error) {
      if (!isRemoteError(error)) throw error;
      if (isRefusal(error, 'not_found')) throw new CoreError('only_copy');
    }
  }

  return {
    verify: (capture) => verifyFile(files, capture),

    async refile(ids, projectId) {
      const to = projects.filingFor(projectId);
      const captures = await mapInBatches(ids, (id) =>
        library.apply(id, { type: 'refiled', to }, { type: 'project_confirmed' }),
      );
      const moved = captures.filter((capture) => capture.projectId === projectId).length;
      return { moved, refused: ids.length - moved };
    },

    async retry(ids) {
      await mapInBatches(ids, (id) => library.apply(id, { type: 'retried' }));
    },

    async deleteLocal(capture) {
      if (capture.state !== 'delivered' && !whyNotDeleteLocal(capture))
        await recheckBackup(capture);
      await removeFile(capture);
    },

    async freeUpSpace() {
      const sizes = await mapInBatches(library.list().filter(isFreeable), removeFile);
      return sizes.reduce((sum, size) => sum + size, 0);
    },
  };
}
