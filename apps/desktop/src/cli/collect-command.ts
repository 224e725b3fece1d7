import { collect } from '../collect/collector';
import type { CollectOutcome } from '../collect/options';
import { Problem } from '../problems';
import { createReporter } from './reporter';
import { connectionOf, linkedProjects, openSession, signInEnded } from './session';
import type { Session } from './settings';
import { counted, say } from './terminal';

const NO_PROJECTS =
  'No project has a folder on this computer. Use: npm run desktop -- add FOLDER, or link PROJECT FOLDER';

/** A second Ctrl-C ends the process at once, which is as safe. */
function stopSignal(): AbortSignal {
  const stopper = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) process.once(name, () => stopper.abort());
  return stopper.signal;
}

async function collectAndReport(
  session: Session,
  once: boolean,
  signal: AbortSignal,
): Promise<CollectOutcome> {
  const reporter = createReporter();
  try {
    return await collect({
      connection: connectionOf(session),
      account: session.account,
      projects: () => linkedProjects(session),
      once,
      signal,
      onEvent: reporter.onEvent,
    });
  } finally {
    reporter.close();
  }
}

export async function collectCommand({ once = false }: { once?: boolean }): Promise<void> {
  const signal = stopSignal();
  const { session } = await openSession();
  const projects = await linkedProjects(session);
  if (projects.length === 0 && once) throw new Problem('bad_input', NO_PROJECTS);
  if (projects.length === 0) say(NO_PROJECTS);
  if (!once) say(`Collecting for ${counted(projects.length, 'project')}. Ctrl-C stops.`);

  const { ended, delivered, uncollected } = await collectAndReport(session, once, signal);
  say(`Collected ${counted(delivered, 'capture')}.`);
  if (ended === 'signed_out') throw new Problem('server', signInEnded(session));
  if (once && uncollected > 0) {
    throw new Problem('server', `Still on the relay: ${counted(uncollected, 'capture')}.`);
  }
  if (once && ended !== 'finished') {
    throw new Problem('connection', 'More captures may be waiting on the relay.');
  }
}
