import { copyFile, downloadFile, mkdir } from '@dr.pogodin/react-native-fs';
import { TransportError } from '@sitecairn/api-client';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Services } from '../../services';
import { reportError } from '../errors';
import { factsAt, removeAt } from '../storage/disk';
import { fileUriOf, isFileUri, pathOfFileUri } from '../storage/file-uri';
import { SHARE_FOLDER } from '../storage/scratch';

async function download(fromUrl: string, toFile: string): Promise<void> {
  const status = await new Promise<number>((resolve, reject) => {
    const fail = (): void => reject(new TransportError('unreachable'));
    // On iOS a download that is cut midway never settles, and only calls `resumable`.
    downloadFile({ fromUrl, toFile, cacheable: false, resumable: fail }).promise.then(
      ({ statusCode }) => resolve(statusCode),
      fail,
    );
  });
  if (status !== 200) throw new TransportError('foreign_reply', status);
  // iOS also reports success when it could not keep the file.
  if (!(await factsAt(toFile))) throw new Error('The download could not be saved.');
}

/** The recipient gets a copy, which carries the right name and leaves the original out of reach. */
export function createShare(scratchSwept: Promise<void>): Services['share'] {
  let shareCount = 0;

  return async ({ uri, mimeType, name }) => {
    await scratchSwept;
    const folder = `${SHARE_FOLDER}/${++shareCount}`;
    const copy = `${folder}/${name.replace(/[/\\:]/g, '_')}`;
    let mayBeInUse = false;
    try {
      await mkdir(folder);
      await (isFileUri(uri) ? copyFile(pathOfFileUri(uri), copy) : download(uri, copy));
      const { success } = await Share.open({
        url: fileUriOf(copy),
        type: mimeType,
        failOnCancel: false,
      });
      // An Android app may read the file long after the sheet has closed. The next launch removes it.
      mayBeInUse = Platform.OS === 'android';
      // Many Android apps give no answer, which reads as a closed sheet. That errs on the safe side.
      return success;
    } finally {
      if (!mayBeInUse) await removeAt(folder).catch(reportError);
    }
  };
}
