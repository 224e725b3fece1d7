import { plainText } from '../plain-text';

const { stdout, stderr } = process;
let status = '';

// A reader that has gone, as `| head` does, is no reason to stop halfway through a delivery.
for (const stream of [stdout, stderr]) stream.on('error', () => {});

function drawStatus(text: string): void {
  stdout.cursorTo(0);
  stdout.write(text.slice(0, stdout.columns - 1));
  stdout.clearLine(1);
}

/** Names, paths and the server's words all pass through here, so none can steer the terminal. */
function print(stream: NodeJS.WriteStream, lines: string[]): void {
  if (status) drawStatus('');
  stream.write(lines.map((line) => `${plainText(line)}\n`).join(''));
  if (status) drawStatus(status);
}

export function say(...lines: string[]): void {
  print(stdout, lines);
}

export function complain(...lines: string[]): void {
  print(stderr, lines);
}

/** One line that is redrawn below the others. Only for a terminal. */
export function showStatus(text: string): void {
  status = plainText(text);
  drawStatus(status);
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
