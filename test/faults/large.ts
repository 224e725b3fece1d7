import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { verifyFolder } from '@sitecairn/desktop';
import { bundlePrograms, type Bundles, PROGRAM_NAMES } from './bundle';
import { addProject, type Rig, startRig } from './rig';

// Sends videos of up to 5 GiB from the phone to the computer, and compares each program's
// peak memory. It needs 15 GiB in the temporary folder.

const MIB = 1024 * 1024;
/** The middle size is enough to fill every buffer, so memory should be level from there on. */
const SIZES_MIB = [5, 512, 5 * 1024];
const ALLOWED_GROWTH = 1.5;
const LOOK_EVERY_MS = 250;

async function sendVideo(rig: Rig, folder: string, mebibytes: number) {
  const { desktop, phone, site } = rig;
  const baseUrl = rig.apiUrl()!;
  const owner = await site.signInAt(baseUrl);
  const project = await addProject(owner, folder, 'Harbour');
  for (const name of PROGRAM_NAMES) await rig[name].call('watchMemory');
  await phone.call('switchOn', join(folder, 'phone'), baseUrl);
  await phone.call('launch');
  await rig.signInPhone(owner);
  await desktop.call('collect', [project], {
    connection: { baseUrl, token: owner.token, http: { proxy: false } },
    account: owner.user,
  });

  const { sizeBytes } = await phone.call('recordLongVideo', project.id, mebibytes);
  const startedAt = performance.now();
  while ((await phone.call('look')).captures[0].state !== 'delivered') {
    // Rejects if a program has died.
    await Promise.all([
      delay(LOOK_EVERY_MS),
      rig.api.call('peakMemory'),
      desktop.call('peakMemory'),
    ]);
  }
  const seconds = Math.round((performance.now() - startedAt) / 1000);

  const { findings } = await verifyFolder(project.folder);
  if (sizeBytes !== mebibytes * MIB || findings.length > 0) {
    throw new Error(`The ${mebibytes} MiB video did not arrive intact.`);
  }
  const row: Record<string, number> = { 'file MiB': mebibytes, seconds };
  for (const name of PROGRAM_NAMES)
    row[name] = Math.round((await rig[name].call('peakMemory')) / MIB);
  return row;
}

/** In new processes, so that one size's peak is not carried into the next. */
async function measure(bundles: Bundles, mebibytes: number) {
  const rig = await startRig(bundles);
  const folder = await mkdtemp(join(tmpdir(), 'sitecairn-large-'));
  try {
    return await sendVideo(rig, folder, mebibytes);
  } finally {
    await rig.close();
    await rm(folder, { recursive: true, force: true });
  }
}

const bundles = await bundlePrograms();
const rows: Record<string, number>[] = [];
try {
  for (const mebibytes of SIZES_MIB) {
    console.log(`Sending ${mebibytes} MiB`);
    rows.push(await measure(bundles, mebibytes));
  }
} finally {
  await bundles.remove();
}

console.log('All arrived intact. Peak resident memory of each program, in MiB:');
console.table(rows);
const [, middle, large] = rows;
for (const name of PROGRAM_NAMES.filter((each) => large[each] > ALLOWED_GROWTH * middle[each])) {
  console.error(`The ${name}'s memory grows with the file.`);
  process.exitCode = 1;
}
