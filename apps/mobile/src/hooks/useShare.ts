import type { Capture } from '@sitecairn/capture-core';
import { type CaptureRecord, fileNameOf } from '@sitecairn/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApp } from './useApp';

export function canShare({ localFile, backupState }: Capture): boolean {
  return localFile === 'present' || backupState === 'stored';
}

/** Shares the original: this phone's copy if it has one, and otherwise the backup. */
export function useShare(
  onShared?: (captureId: string) => void,
): UseMutationResult<void, Error, CaptureRecord> {
  const { account, services } = useApp();
  const { library, cloud } = account;
  return useMutation({
    async mutationFn(record: CaptureRecord) {
      const { captureId, mimeType } = record;
      const local = library.get(captureId);
      const uri = (local && library.mediaUri(local)) ?? (await cloud.getFile(captureId)).previewUrl;
      if (await services.share({ uri, mimeType, name: fileNameOf(record) })) onShared?.(captureId);
    },
  });
}
