import { MINUTE } from '../support/time';
import type { AccountParts } from './parts';

/** Fetches the projects and the user on launch, foreground and reconnect, and each minute on screen. */
export function keepAccountFresh({
  connection,
  foreground,
  profile,
  projects,
  scope,
}: AccountParts): void {
  function refresh(): void {
    if (!connection.getState().online || !foreground.getState()) return;
    scope.run(projects.refresh);
    scope.run(profile.refresh);
  }

  scope.own(connection.subscribe(refresh));
  scope.own(foreground.subscribe(refresh));
  scope.run(async () => {
    while (!scope.signal.aborted) {
      refresh();
      await scope.sleep(MINUTE);
    }
  });
}
