import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Commands, Message, Note } from './programs/serve';

/** The command may or may not have taken effect. */
export class Killed extends Error {}

export function unlessKilled(error: unknown) {
  if (!(error instanceof Killed)) throw error;
}

function spawnProcess(file: string, onNote: (note: Note) => void) {
  const child = fork(file, {
    // Background compilers and collectors cost a short-lived process more than they give it.
    execArgv: ['--v8-pool-size=1'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const waiting = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
  let lastId = 0;
  let alive = true;
  let stderr = '';

  child.stderr!.on('data', (text) => (stderr += text));
  child.on('message', (message: Message) => {
    if ('note' in message) return onNote(message.note);
    if (message.error) waiting.get(message.id)?.reject(new Error(message.error));
    else waiting.get(message.id)?.resolve(message.result);
    waiting.delete(message.id);
  });
  const ended = once(child, 'close').then(() => {
    if (alive) onNote({ kind: 'unexpected', text: `the process ended by itself: ${stderr}` });
    alive = false;
    for (const { reject } of waiting.values()) reject(new Killed());
  });

  return {
    /** What this process answered to each standing order. */
    answers: new Map<string, unknown>(),
    send: (name: string, args: unknown[]) =>
      new Promise((resolve, reject) => {
        if (!alive) return reject(new Killed());
        waiting.set(++lastId, { resolve, reject });
        child.send({ id: lastId, name, args }, () => {});
      }),
    kill() {
      alive = false;
      child.kill('SIGKILL');
      return ended;
    },
  };
}

/** One program as a real process. A spare is always loaded, to take over after a kill. */
export function startProgram<All extends Commands>(file: string, onNote: (note: Note) => void) {
  type Name = keyof All & string;
  type Answer<N extends Name> = Awaited<ReturnType<All[N]>>;

  const standingOrders = new Map<string, unknown[]>();
  let current = spawnProcess(file, onNote);
  let spare = spawnProcess(file, onNote);
  let starting: Promise<void> | null = null;

  async function call<N extends Name>(name: N, ...args: Parameters<All[N]>) {
    const process = current;
    await starting;
    return (await process.send(name, args)) as Answer<N>;
  }

  return {
    call,
    /** A call that is made again after each kill, in the order that it was first given. */
    async order<N extends Name>(name: N, ...args: Parameters<All[N]>) {
      standingOrders.set(name, args);
      const { answers } = current;
      answers.set(name, await call(name, ...args).catch(unlessKilled));
    },
    answerTo: <N extends Name>(name: N) => current.answers.get(name) as Answer<N> | undefined,
    dropOrders: () => standingOrders.clear(),
    isStarting: () => starting !== null,

    /** Sends SIGKILL at once, and resolves when the next process has taken over. */
    kill() {
      const ended = Promise.all([current.kill(), starting]);
      const next = (current = spare);
      spare = spawnProcess(file, onNote);
      const started: Promise<void> = ended
        .then(async () => {
          for (const [name, args] of standingOrders) {
            next.answers.set(name, await next.send(name, args));
          }
        })
        .catch(unlessKilled)
        .finally(() => starting === started && (starting = null));
      return (starting = started);
    },
    close: () => Promise.all([current.kill(), spare.kill()]),
  };
}
