// A process that launches the app, captures, and kills itself just before its Nth durable step.
// It prints "written" once the camera or the recorder has put its bytes on disk.
import { appendFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { createPhone } from '../harness/phone';
import { sample } from '../harness/node-ports';

const [home, baseUrl, action, fatalStep] = process.argv.slice(2);
const phone = createPhone({ home, baseUrl });
const { files, records, camera, thumbnailer } = phone.ports;
let steps = 0;

function doomed<Args extends unknown[], Result>(
  step: (...args: Args) => Result,
  tear?: (...args: Args) => void,
) {
  return (...args: Args) => {
    steps += 1;
    if (steps === Number(fatalStep)) {
      tear?.(...args);
      process.kill(process.pid, 'SIGKILL');
    }
    return step(...args);
  };
}

Object.assign(files, {
  makeFolder: doomed(files.makeFolder),
  appendText: doomed(files.appendText, (path, text) =>
    appendFileSync(join(phone.root, path), text.slice(0, text.length / 2)),
  ),
  flush: doomed(files.flush),
  truncate: doomed(files.truncate),
  remove: doomed(files.remove),
  sha256: doomed(files.sha256),
});
records.set = doomed(records.set);
thumbnailer.make = doomed(thumbnailer.make);

const tell = (line: string) => void writeSync(1, `${line}\n`);
const { takePhoto } = camera;
camera.takePhoto = doomed((path) => takePhoto(path).then(() => tell('written')));

phone.setOnline(false);
await phone.launch();
if (action === 'photo') await phone.shoot(sample('photo.jpg'));
if (action === 'audio' || action === 'cut-audio') {
  await phone.account.intake.startRecording('audio');
  await doomed(phone.microphone.feed)(
    sample('tone.aac').subarray(0, action === 'audio' ? Infinity : 9000),
  );
  tell('written');
  if (action === 'cut-audio') process.kill(process.pid, 'SIGKILL');
  await phone.account.intake.stopRecording();
}
await phone.quit();
