// Loaded into the companion's process ahead of it. It logs each step that changes the disk, and each
// receipt, and kills the process right after step number KILL_AFTER_STEP.
import diagnostics from 'node:diagnostics_channel';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { basename } from 'node:path';

let steps = 0;

function step(name, path) {
  fs.writeSync(2, `step: ${name} ${basename(path)}\n`);
  if (++steps === Number(process.env.KILL_AFTER_STEP)) process.kill(process.pid, 'SIGKILL');
}

function after(owner, name, note) {
  const real = owner[name];
  owner[name] = async function (...args) {
    const result = await real.apply(this, args);
    note(args, result);
    return result;
  };
}

after(fs.promises, 'mkdir', ([path]) => step('mkdir', path));
after(fs.promises, 'writeFile', ([path]) => step('write', path));
after(fs.promises, 'rename', ([, path]) => step('rename', path));
after(fs.promises, 'open', ([path, flags], file) => {
  after(file, 'sync', () => step('flush', path));
  after(file, 'appendFile', ([text]) => text && step('append', path));
  after(file, 'read', () => step('read', path));
  if (flags === 'w') step('create', path);
});

const { fsync } = fs;
fs.fsync = (descriptor, done) =>
  fsync(descriptor, (error) => {
    step('flush', 'download');
    done(error);
  });

diagnostics.subscribe('http.client.request.start', ({ request }) => {
  if (request.method === 'POST') step('send', request.path);
});
syncBuiltinESMExports();
