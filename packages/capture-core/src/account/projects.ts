import { type Project, projectSchema } from '@sitecairn/contracts';
import * as z from 'zod';
import { type Filing, TEMPORARY_FILING, TEMPORARY_PROJECT_ID } from '../captures/capture';
import { CoreError } from '../errors';
import type { Live } from '../support/live';
import { openStoredValue, recordSlot } from '../support/stored-value';
import { coalesced } from '../support/turns';
import type { AccountBase } from './parts';

/** The desktop's projects, kept for use offline; `null` until first fetched. Temporary is not listed. */
export interface Projects extends Live<Project[] | null> {
  refresh(): Promise<void>;
}

export interface ProjectDirectory extends Projects {
  /** Throws `project_not_found` for a project that is not listed. */
  filingFor(projectId: string): Filing;
  /** True only when a fetched list leaves the project out. */
  isRemoved(projectId: string): boolean;
}

export async function openProjects({
  api,
  records,
  scope,
}: AccountBase): Promise<ProjectDirectory> {
  const { update, ...projects } = await openStoredValue(
    recordSlot(records, 'projects'),
    z.array(projectSchema).nullable(),
    null,
  );

  function find(projectId: string): Filing | null {
    if (projectId === TEMPORARY_PROJECT_ID) return TEMPORARY_FILING;
    const project = projects.getState()?.find(({ id }) => id === projectId);
    return project ? { projectId, projectName: project.name } : null;
  }

  return {
    ...projects,
    refresh: coalesced(async () => {
      const latest = await api.listProjects({ signal: scope.signal });
      await update(() => latest);
    }),
    filingFor(projectId) {
      const filing = find(projectId);
      if (!filing) throw new CoreError('project_not_found');
      return filing;
    },
    isRemoved: (projectId) => projects.getState() !== null && !find(projectId),
  };
}
