import { MINUTE, SECOND } from '../support/time';
import { coalesced } from '../support/turns';
import type { AccountParts } from './parts';

/** Fetches the projects and the user on launch, foreground and reconnect, and each minute on screen. */
export function keepAccountFresh({
  connection,
  foreground,
  library,
  profile,
  projects,
  scope,
}: AccountParts): void {
  function refresh(): void {
    if (!connection.getState().online || !foreground.getState()) return;
    scope.run(projects.refresh);
    scope.run(profile.refresh);
  }

  // A delivery outdates what the projects say of when their computer was last online.
  const refreshAfterDelivery = coalesced(async () => {
    await projects.refresh();
    await scope.sleep(5 * SECOND);
  });
  scope.own(
    library.watchAll(({ state }, before) => {
      if (state === 'delivered' && before && before.state !== state)
        scope.run(refreshAfterDelivery);
    }),
  );

  scope.own(connection.subscribe(refresh));
  scope.own(foreground.subscribe(refresh));
  scope.run(async () => {
    while (!scope.signal.aborted) {
      refresh();
      await scope.sleep(MINUTE);
    }
  });
}
