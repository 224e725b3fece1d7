import { relative } from 'node:path';
import { fileNameOf } from '@sitecairn/contracts';
import prettyBytes from 'pretty-bytes';
import type { CollectEvent } from '../collect/options';
import { complain, counted, say, showStatus } from './terminal';

const REDRAW_EVERY_MS = 200;
const LOG_PROGRESS_EVERY_MS = 10_000;
/** One capture is at fault in these. The others would be said for each of thousands that wait. */
const ABOUT_ONE_CAPTURE = new Set(['integrity', 'server', 'disk']);

interface Reporter {
  onEvent(event: CollectEvent): void;
  close(): void;
}

/** A line for each delivery and each new problem, and progress below them. */
export function createReporter(): Reporter {
  const { isTTY } = process.stdout;
  const downloads = new Map<string, { received: number; size: number }>();
  /** By project id, or `undefined` for the connection. Forgotten once that works again. */
  const said = new Map<string | undefined, Set<string>>();

  function showProgress(): void {
    let received = 0;
    let size = 0;
    for (const download of downloads.values()) {
      received += download.received;
      size += download.size;
    }
    const text =
      `Collecting ${counted(downloads.size, 'capture')}: ${prettyBytes(received)} of ` +
      `${prettyBytes(size)} (${Math.floor((100 * received) / size)}%)`;
    if (isTTY) showStatus(size > 0 ? text : '');
    else if (size > 0) say(text);
  }
  const timer = setInterval(showProgress, isTTY ? REDRAW_EVERY_MS : LOG_PROGRESS_EVERY_MS);

  function showProblem({ problem, project, item }: CollectEvent & { type: 'problem' }): void {
    const subject = problem.code === 'connection' ? undefined : project;
    const fileName = item && ABOUT_ONE_CAPTURE.has(problem.code) && fileNameOf(item.capture);
    const line = [subject?.name, fileName, problem.message].filter(Boolean).join(': ');
    const lines = said.get(subject?.id) ?? new Set();
    if (!lines.has(line)) complain(line);
    said.set(subject?.id, lines.add(line));
  }

  return {
    onEvent(event) {
      if (event.type !== 'connected' && event.item) downloads.delete(event.item.key);
      switch (event.type) {
        case 'progress':
          downloads.set(event.item.key, {
            received: event.receivedBytes,
            size: event.item.capture.sizeBytes,
          });
          break;
        case 'connected':
          if (said.delete(undefined)) say('Connected again.');
          break;
        case 'delivered': {
          const { project, item, path } = event;
          said.delete(project.id);
          said.delete(undefined);
          const size = prettyBytes(item.capture.sizeBytes);
          say(`${project.name}: delivered ${relative(project.folder, path)} (${size})`);
          break;
        }
        case 'gone':
          say(
            `${event.project.name}: ${fileNameOf(event.item.capture)} is no longer on the relay.`,
          );
          break;
        case 'problem':
          showProblem(event);
      }
    },
    close() {
      clearInterval(timer);
      if (isTTY) showStatus('');
    },
  };
}
