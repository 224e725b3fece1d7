import { openFileStore } from '@sitecairn/dev/browser/files/file-store';
import { createRecordStore } from '@sitecairn/dev/browser/files/record-store';
import { fileStoreCases } from '../../conformance/file-store';
import { recordStoreCases } from '../../conformance/record-store';

const fileCases = fileStoreCases(
  async (body) => new Uint8Array(await (body as Blob).arrayBuffer()),
);

export const runFileStoreCase = async (index: number) =>
  fileCases[index].run(await openFileStore(`case-${index}`));

export const runRecordStoreCase = (index: number) =>
  recordStoreCases[index].run(createRecordStore(`case-${index}`));
