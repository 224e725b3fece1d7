import { inspect } from 'node:util';
import type { Capture } from '@sitecairn/capture-core';

/** A capture as the phone showed it, and the real time of that. */
export type Shown = Omit<Capture, 'history'> & { at: number };

export type Note =
  | { kind: 'shown'; shown: Shown }
  | { kind: 'media written'; path: string }
  | { kind: 'write refused' }
  | { kind: 'unexpected'; text: string };

export type Commands = Record<string, (...args: never[]) => unknown>;

export type Message = { note: Note } | { id: number; result?: unknown; error?: string };

const MEMORY_SAMPLE_MS = 20;

const send = (message: Message) => void process.send!(message);

export const tell = (note: Note) => send({ note });

let peakBytes = 0;

// The system's own high-water mark starts from that of the parent process.
export const memoryCommands = {
  watchMemory() {
    const sample = () => (peakBytes = Math.max(peakBytes, process.memoryUsage.rss()));
    setInterval(sample, MEMORY_SAMPLE_MS);
  },
  peakMemory: () => peakBytes,
};

/** Runs the commands that the parent process sends, and ends with it. */
export function serve(commands: Commands) {
  process.on('message', async ({ id, name, args }: { id: number; name: string; args: never[] }) => {
    try {
      send({ id, result: await commands[name](...args) });
    } catch (error) {
      send({ id, error: inspect(error) });
    }
  });
  process.on('disconnect', () => process.exit());
}
