import { TEMPORARY_PROJECT_ID } from '../captures/capture';
import { mapInBatches } from '../support/batches';
import { coalesced } from '../support/turns';
import type { AccountParts } from './parts';

/** Returns what was filed to a removed project to Temporary, and tells the user. */
export function followRemovedProjects({
  library,
  notices,
  projects,
  scope,
  settings,
}: AccountParts): void {
  const returnCaptures = coalesced(async () => {
    // A staged capture may have been collected just before, so it waits for the server's word.
    const stranded = library
      .list()
      .filter(
        ({ state, projectId }) =>
          state !== 'staged' && state !== 'delivered' && projects.isRemoved(projectId),
      );
    await mapInBatches(stranded, ({ id, projectId }) =>
      library.apply(id, { type: 'project_removed', projectId }),
    );
  });

  scope.own(
    library.watchAll(({ state, lastError, projectName }, before) => {
      if (before && before.state !== state && lastError === 'project_removed') {
        notices.post({ kind: 'project_removed', projectName });
        if (!projects.isRemoved(before.projectId)) scope.run(projects.refresh);
      }
    }),
  );

  scope.own(
    projects.subscribe((_, before) => {
      const { activeProjectId } = settings.getState();
      const former = before?.find(({ id }) => id === activeProjectId);
      if (former && projects.isRemoved(activeProjectId)) {
        notices.post({ kind: 'project_removed', projectName: former.name });
        scope.run(() => settings.setActiveProject(TEMPORARY_PROJECT_ID));
      }
      scope.run(returnCaptures);
    }),
  );

  scope.own(
    library.summary.subscribe(({ loaded }, before) => {
      if (loaded && !before.loaded) scope.run(returnCaptures);
    }),
  );
}
