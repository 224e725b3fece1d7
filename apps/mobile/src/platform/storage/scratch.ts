import { CachesDirectoryPath, readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { reportError } from '../errors';
import { removeAt } from './disk';

export const SHARE_FOLDER = `${CachesDirectoryPath}/Shared`;

const SCRATCH_FOLDERS = [
  SHARE_FOLDER,
  `${CachesDirectoryPath}/ImageManipulator`,
  `${CachesDirectoryPath}/VideoThumbnails`,
];
/** An unfinished download on iOS, and the copy that Android makes while it tags a photo. */
const SCRATCH_FILE = /^(CFNetworkDownload_|temp).*tmp$/;

async function removeLooseFiles(): Promise<void> {
  for (const { name, path } of await readDir(TemporaryDirectoryPath)) {
    if (SCRATCH_FILE.test(name)) await removeAt(path);
  }
}

/** Removes the temporary files that earlier launches left. It never rejects. */
export async function sweepScratch(): Promise<void> {
  const removals = [...SCRATCH_FOLDERS.map(removeAt), removeLooseFiles()];
  await Promise.all(removals.map((removal) => removal.catch(reportError)));
}
