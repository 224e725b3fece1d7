import {
  type ApiParts,
  createDiskStore,
  createLogger,
  type RunningApi,
  startApi,
} from '@sitecairn/api';
import { standInReceiptVerifiers } from '@sitecairn/dev/server/billing';
import { createShiftableClock } from '@sitecairn/dev/server/clock';
import { fillDiskAfter } from './fillable-disk';
import { memoryCommands, serve, tell } from './serve';

type Settings = Pick<ApiParts, 'databaseUrl' | 'smtpUrl' | 'signingSecret' | 'bodyIdleMs'>;

const clock = createShiftableClock();
const logger = createLogger('error', {
  write(line) {
    const { msg, failure } = JSON.parse(line);
    if (msg === 'internal') tell({ kind: 'unexpected', text: failure.stack });
  },
});
let api: RunningApi;

const commands = {
  ...memoryCommands,
  fillDiskAfter,
  setClock: (offsetMs: number) => clock.advance(offsetMs - clock.offsetMs()),
  async listen(storageDir: string, settings: Settings) {
    api = await startApi({
      ...settings,
      blobStore: createDiskStore(storageDir),
      mailFrom: 'codes@example.com',
      receiptVerifiers: standInReceiptVerifiers,
      host: '127.0.0.1',
      port: 0,
      logger,
      clock,
    });
    return api.url;
  },
  purge: () => api.purge(),
};

export type ApiCommands = typeof commands;
serve(commands);
