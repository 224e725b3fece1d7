import { setTimeout as delay } from 'node:timers/promises';
import {
  collect,
  type CollectEvent,
  type CollectOptions,
  type ProjectFolder,
} from '@sitecairn/desktop';
import { fillDiskAfter } from './fillable-disk';
import { memoryCommands, serve, tell } from './serve';

type Settings = Pick<CollectOptions, 'connection' | 'account' | 'stallMs' | 'waitSeconds'>;

const PAUSE_SPEED = 50;
const EXPECTED_PROBLEMS = ['connection', 'server', 'integrity', 'disk_full'];

let clockOffsetMs = 0;
let stop = async () => {};

function onEvent(event: CollectEvent) {
  if (event.type === 'problem' && !EXPECTED_PROBLEMS.includes(event.problem.code)) {
    tell({ kind: 'unexpected', text: event.problem.message });
  }
}

const commands = {
  ...memoryCommands,
  fillDiskAfter,
  setClock: (offsetMs: number) => void (clockOffsetMs = offsetMs),
  collect(projects: ProjectFolder[], settings: Settings) {
    const stopper = new AbortController();
    const collecting = collect({
      ...settings,
      projects: () => projects,
      signal: stopper.signal,
      onEvent,
      clock: {
        now: () => Date.now() + clockOffsetMs,
        sleep: (ms, signal) => delay(ms / PAUSE_SPEED, undefined, { signal }),
      },
    }).then(({ ended }) => {
      if (ended !== 'stopped') tell({ kind: 'unexpected', text: `collecting ended: ${ended}` });
    });
    stop = () => {
      stopper.abort();
      return collecting;
    };
  },
  close: () => stop(),
};

export type DesktopCommands = typeof commands;
serve(commands);
