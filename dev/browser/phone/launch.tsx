import { type Core, createCore, failureCodeOf, type Ports } from '@sitecairn/capture-core';
import { App, type Services } from '@sitecairn/mobile';
import { addLargeVideo } from '../media/large-video';
import { root } from '../root';
import { watchConditions } from '../world/conditions';
import { APP_RUNNING } from '../world/locks';
import { PERMISSIONS } from '../world/permissions';
import { onSignal, signal } from '../world/signals';
import { leaveForAMoment } from './activity';
import { ports, services } from './stand-ins';
import { HomeScreen, type QuitCause, SystemSettings } from './SystemScreens';

const QUIT_CAUSE = 'quit-cause';

/** Drops the page with its workers and recorders, and gives the app no chance to tidy up. */
function quit(cause: QuitCause): void {
  sessionStorage.setItem(QUIT_CAUSE, cause);
  location.reload();
}

async function waitOnHomeScreen(): Promise<void> {
  const cause = sessionStorage.getItem(QUIT_CAUSE) as QuitCause | null;
  sessionStorage.removeItem(QUIT_CAUSE);
  if (cause)
    await new Promise<void>((open) => root.render(<HomeScreen cause={cause} onOpen={open} />));
}

function holdUntilQuit(lock: string, options: LockOptions = {}): Promise<void> {
  return new Promise((held) => {
    navigator.locks
      .request(lock, options, () => new Promise(() => held()))
      .catch(() => quit('replaced'));
  });
}

/** Every tab has the same storage, and a phone never runs an app twice: the newest tab wins. */
async function becomeOnlyApp(): Promise<void> {
  await holdUntilQuit(APP_RUNNING, { steal: true });
  // The other tab may write until its page is really gone.
  await holdUntilQuit('app-storage');
}

async function addLargeVideoFor(core: Core): Promise<string> {
  const session = core.session.getState();
  if (session.status !== 'signed_in') return 'Sign in first.';
  try {
    const capture = await addLargeVideo(session.account);
    return `Added a 200 MB video to ${capture?.projectName || 'the Temporary project'}.`;
  } catch (error) {
    return failureCodeOf(error) === 'already_recording'
      ? 'Stop the recording first.'
      : `No video was added. ${error}`;
  }
}

export async function launchPhone(
  otherPorts: Partial<Ports> = {},
  otherServices: Partial<Services> = {},
): Promise<Core> {
  await waitOnHomeScreen();
  await becomeOnlyApp();

  const core = createCore({ ...ports, ...otherPorts });
  onSignal('forceQuit', () => quit('forced'));
  onSignal('revisit', leaveForAMoment);
  onSignal('addLargeVideo', async () => signal('announce', await addLargeVideoFor(core)));
  // On a phone, a permission is changed outside the app.
  watchConditions(PERMISSIONS, leaveForAMoment);

  root.render(
    <>
      <App core={core} services={{ ...services, ...otherServices }} />
      <SystemSettings />
    </>,
  );
  await core.start();
  return core;
}
