import { once } from 'node:events';
import { type OnStop, startBackstage } from './host/backstage';
import { startPageServer } from './host/page-server';
import { readSettings, SettingError } from './host/settings';
import { TEST_LOGIN } from './host/test-login';
import { DatabaseSetupError } from './server/database';

async function startAll(onStop: OnStop): Promise<void> {
  const { pagePort, apiPort, dataFolder } = await readSettings();
  const backstage = await startBackstage(dataFolder, apiPort, onStop);
  const pageUrl = await startPageServer(backstage, dataFolder, pagePort, onStop);
  console.log(`
Sitecairn is running at ${pageUrl}

  Test login    ${TEST_LOGIN} (its code shows here, and beside the phone)
  App alone     ${pageUrl}phone
  Panel alone   ${pageUrl}panel
  API           ${backstage.pageSetup().serverUrl}
  Delivered to  ${backstage.desktopFolder}

Press Ctrl-C to stop.
`);
}

const interrupted = new AbortController();
const interruption = once(interrupted.signal, 'abort');
// The terminal and npm each pass Ctrl-C on, so it can come twice.
for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interrupted.abort());

const stops: (() => Promise<void>)[] = [];
try {
  await startAll((stop) => stops.unshift(stop));
  await interruption;
} catch (error) {
  const isExplained = error instanceof SettingError || error instanceof DatabaseSetupError;
  console.error(isExplained ? error.message : error);
  process.exitCode = 1;
}
for (const stop of stops) await stop();
