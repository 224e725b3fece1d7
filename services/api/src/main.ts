import { setTimeout as delay } from 'node:timers/promises';
import { runCommand } from './command';
import { startApi } from './index';
import { apiPartsFromSettings } from './settings';
import { HOUR_MS } from './time';

await runCommand(async () => {
  const parts = apiPartsFromSettings();
  const { logger } = parts;
  const api = await startApi(parts);

  const stopping = new AbortController();
  const { signal } = stopping;
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stopping.abort());
  logger.info({ url: api.url }, 'listening');

  while (!signal.aborted) {
    try {
      logger.info(await api.purge(signal), 'purged');
    } catch (failure) {
      if (!signal.aborted) logger.error({ failure }, 'purge failed');
    }
    await api
      .recheckPurchases(signal)
      .catch((failure) => logger.error({ failure }, 'purchase check failed'));
    await delay(HOUR_MS, undefined, { signal }).catch(() => {});
  }
  logger.info('stopping');
  await api.close();
});
