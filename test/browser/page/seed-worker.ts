import { folderAt, nameOf } from '@sitecairn/dev/browser/files/opfs';
import { expose } from 'comlink';
import { mapInBatches } from '../../../packages/capture-core/src/support/batches';

export type FileToWrite = [path: string, bytes: BufferSource];
export type WriteFiles = typeof writeFiles;

/** Without the store's locks and flushes, which are too slow for thousands of files. */
async function writeFiles(files: FileToWrite[]) {
  const folders: Record<string, Promise<FileSystemDirectoryHandle>> = {};
  await mapInBatches(files, async ([path, bytes]) => {
    const parent = path.slice(0, path.lastIndexOf('/'));
    const folder = await (folders[parent] ??= folderAt(`app/${parent}`, true));
    const handle = await folder.getFileHandle(nameOf(path), { create: true });
    const file = await handle.createSyncAccessHandle();
    file.write(bytes);
    file.close();
  });
}

expose(writeFiles);
