import { randomUUID } from 'node:crypto';
import { createApiClient, isRefusal } from '@sitecairn/api-client';
import type { Project, SignInReply } from '@sitecairn/contracts';
import type { Codes } from './codes';
import type { SavedState } from './saved-state';

export const TEST_LOGIN = 'surveyor@example.com';

export const PROJECT_NAMES = [
  'Harbour Road warehouse',
  'Northgate stocktake',
  'Millbrook substation',
];

export interface LoginParts {
  baseUrl: string;
  codes: Codes;
  state: SavedState;
}

async function signIn({ baseUrl, codes, state }: LoginParts): Promise<SignInReply> {
  const { desktopToken: token } = state.values;
  try {
    if (token) return { token, user: await createApiClient({ baseUrl, token }).getUser() };
  } catch (error) {
    if (!isRefusal(error, 'unauthorized')) throw error;
  }
  const visitor = createApiClient({ baseUrl });
  const code = await codes.intercept(TEST_LOGIN, () => visitor.requestCode(TEST_LOGIN));
  const reply = await visitor.signIn(TEST_LOGIN, code);
  await state.save({ desktopToken: reply.token });
  return reply;
}

/** Signs the desktop in as any user would, and makes whichever projects are not there yet. */
export async function prepareTestLogin(
  parts: LoginParts,
): Promise<SignInReply & { projects: Project[] }> {
  const { token, user } = await signIn(parts);
  const api = createApiClient({ baseUrl: parts.baseUrl, token });
  const existing = await api.listProjects();
  const projects = await Promise.all(
    PROJECT_NAMES.map(
      (name) =>
        existing.find((project) => project.name === name) ?? api.saveProject(randomUUID(), name),
    ),
  );
  return { token, user, projects };
}
