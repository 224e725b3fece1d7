import { randomUUID } from 'node:crypto';
import { realpath, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { ApiClient } from '@sitecairn/api-client';
import { projectNameSchema } from '@sitecairn/contracts';
import { ifPresent, makeFolder } from '../folder/disk';
import {
  isMarked,
  markProjectFolder,
  MEDIA_FOLDER,
  type ProjectFolder,
  workFolderOf,
} from '../folder/layout';
import { Problem } from '../problems';
import { dropLink, linkedProjects, openSession, saveLink } from './session';
import type { Session } from './settings';
import { say } from './terminal';
import { checked, folderFrom, projectFrom } from './typed-input';

/** A project of the account. It has a folder if this computer collects for it. */
type KnownProject = Pick<ProjectFolder, 'id' | 'name'> & { folder?: string };

async function knownProjects(session: Session, api: ApiClient): Promise<KnownProject[]> {
  const linked = await linkedProjects(session);
  const projects = await api.listProjects();
  for (const { id } of linked) {
    // It was removed on another computer.
    if (!projects.some((project) => project.id === id)) await dropLink(id);
  }
  return projects.map(({ id, name }) => ({
    id,
    name,
    folder: linked.find((link) => link.id === id)?.folder,
  }));
}

async function isInPlace({ id, folder }: KnownProject): Promise<boolean> {
  return folder !== undefined && (await isMarked({ id, folder }));
}

/** The project that lives in a folder, even if it has moved. A copy of its folder is nobody's. */
async function ownerOf(folder: string, projects: KnownProject[]): Promise<KnownProject | null> {
  for (const project of projects) {
    if (!(await isMarked({ id: project.id, folder }))) continue;
    if (!project.folder || !(await isInPlace(project))) return project;
    if ((await realpath(project.folder)) === (await realpath(folder))) return project;
  }
  return null;
}

/** A copied folder brings its original's marker, by which it could later be taken for that project. */
async function claimFolder(project: ProjectFolder, projects: KnownProject[]): Promise<void> {
  await markProjectFolder(project);
  for (const { id } of projects) {
    if (id === project.id) continue;
    await rm(workFolderOf({ id, folder: project.folder }), { recursive: true, force: true });
  }
}

async function assertFolder(path: string): Promise<void> {
  const found = await ifPresent(stat(path));
  if (!found) throw new Problem('bad_input', `There is no folder at ${path}.`);
  if (!found.isDirectory()) throw new Problem('bad_input', `${path} is a file, not a folder.`);
}

function destinationOf({ folder }: ProjectFolder): string {
  return `Its captures go to ${join(folder, MEDIA_FOLDER)}.`;
}

export async function addProject(typedFolder: string, typed: { name?: string }): Promise<void> {
  const folder = folderFrom(typedFolder);
  const { session, api } = await openSession();
  const isNewFolder = !(await ifPresent(stat(folder)));
  await assertFolder(isNewFolder ? dirname(folder) : folder);

  const projects = await knownProjects(session, api);
  const owner = await ownerOf(folder, projects);
  // macOS may spell a folder's accents as separate marks.
  const typedName = (typed.name ?? owner?.name ?? basename(folder)).normalize();
  const name = checked("The project's name (--name)", projectNameSchema, typedName);
  const project = { id: owner?.id ?? randomUUID(), name, folder };

  if (isNewFolder) {
    await makeFolder(folder);
    say(`Made the folder ${folder}.`);
  }
  // The marker comes first: if the server's reply is lost, the next `add` finds the same project.
  await claimFolder(project, projects);
  await api.saveProject(project.id, name);
  await saveLink(session, project);
  say(
    `${owner ? 'This folder is the project' : 'Added'} "${name}" (${project.id}).`,
    destinationOf(project),
  );
}

export async function linkProject(typedProject: string, typedFolder: string): Promise<void> {
  const folder = folderFrom(typedFolder);
  const { session, api } = await openSession();
  const projects = await knownProjects(session, api);
  const project = { ...projectFrom(typedProject, projects), folder };
  await assertFolder(folder);
  const rival = await ownerOf(
    folder,
    projects.filter(({ id }) => id !== project.id),
  );
  if (rival) {
    throw new Problem(
      'bad_input',
      `${folder} belongs to "${rival.name}" (${rival.id}). Each project needs its own folder.`,
    );
  }
  await claimFolder(project, projects);
  await saveLink(session, project);
  say(`Linked "${project.name}" (${project.id}).`, destinationOf(project));
}

export async function removeProject(typedProject: string): Promise<void> {
  const { session, api } = await openSession();
  const { id, name } = projectFrom(typedProject, await knownProjects(session, api));
  await api.removeProject(id);
  await dropLink(id);
  say(
    `Removed "${name}" (${id}). No file was deleted.`,
    'Captures that were not delivered yet return to the Temporary project on the phone.',
  );
}

async function placeOf(project: KnownProject): Promise<string> {
  if (!project.folder) return 'not on this computer: give it a folder with link';
  const isThere = await isInPlace(project).catch(() => false);
  return isThere ? project.folder : `${project.folder} (not found: connect its drive, or use link)`;
}

export async function listProjects(): Promise<void> {
  const { session, api } = await openSession();
  const projects = await knownProjects(session, api);
  say(`Signed in as ${session.account.email} at ${session.server}.`);
  if (projects.length === 0) say('No projects yet. Make one with: npm run desktop -- add FOLDER');
  for (const project of projects.sort((a, b) => a.name.localeCompare(b.name))) {
    say('', project.name, `  id      ${project.id}`, `  folder  ${await placeOf(project)}`);
  }
}
