// The real API for tests that run under React Native's preset, where the server cannot be loaded.
// The parent forks this file, and each of its messages asks for a report.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { startTestApi } from './api';

const [email, projectName] = process.argv.slice(2) as [string, string];
const parentLeft = once(process, 'disconnect');
const api = await startTestApi();
void parentLeft.then(() => api.close());

const { client } = await api.signIn(email);
await client.saveProject(randomUUID(), projectName);

async function report() {
  const { items } = await client.listRelay({});
  process.send?.({
    url: api.url,
    code: api.latestCode(email),
    staged: items.map(({ capture }) => capture),
  });
}

process.on('message', report);
await report();
