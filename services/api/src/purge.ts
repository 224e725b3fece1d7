import { runCommand } from './command';
import { runPurge } from './features/purge/purge-pass';
import { storagePartsFromSettings } from './settings';
import { openStorage } from './storage';

await runCommand(async () => {
  const storage = await openStorage(storagePartsFromSettings());
  try {
    storage.logger.info(await runPurge(storage), 'purged');
  } finally {
    await storage.close();
  }
});
