import { type ApiClient, type ConnectionOptions, createApiClient } from '@sitecairn/api-client';
import type { ProjectFolder } from '../folder/layout';
import { Problem } from '../problems';
import { changeSettings, readSettings, type Session } from './settings';

export function howToSignIn(session: Session | null): string {
  const email = session?.account.email ?? 'ADDRESS';
  return `npm run desktop -- signin --server ${session?.server ?? 'URL'} --email ${email}`;
}

export function signInEnded(session: Session | null): string {
  return `Your sign-in has ended. Sign in again with: ${howToSignIn(session)}`;
}

export function connectionOf({ server, token }: Session): ConnectionOptions {
  return { baseUrl: server, token };
}

export async function openSession(): Promise<{ session: Session; api: ApiClient }> {
  const { session } = await readSettings();
  if (!session) throw new Problem('bad_input', `Sign in first with: ${howToSignIn(null)}`);
  return { session, api: createApiClient(connectionOf(session)) };
}

/** This account's projects that have a folder on this computer. */
export async function linkedProjects({ account }: Session): Promise<ProjectFolder[]> {
  return (await readSettings()).projects.filter(({ accountId }) => accountId === account.id);
}

export function saveLink({ account }: Session, { id, name, folder }: ProjectFolder): Promise<void> {
  return changeSettings(({ projects }) => ({
    projects: [
      ...projects.filter((other) => other.id !== id),
      { id, name, folder, accountId: account.id },
    ],
  }));
}

export function dropLink(id: string): Promise<void> {
  return changeSettings(({ projects }) => ({
    projects: projects.filter((other) => other.id !== id),
  }));
}
