import { expect, type Page } from '@playwright/test';

// What a user does, by the roles and names that a screen reader would say.

/** A page, or the frame that holds the app. */
type App = Pick<Page, 'getByRole' | 'getByText'>;
type Kind = 'Photo' | 'Video' | 'Audio';

const named = (role: Parameters<App['getByRole']>[0]) => (app: App, name: string | RegExp) =>
  app.getByRole(role, { name, exact: true });

export const button = named('button');
export const dialog = named('dialog');
export const group = named('group');
export const heading = named('heading');
export const toggle = named('switch');

export const openTab = (app: App, name: 'Capture' | 'Library' | 'Transfers' | 'Settings' | Kind) =>
  app.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

export const goBack = (app: App) => button(app, 'Back').click();

export const libraryRow = (app: App, kind: Kind, state = '') =>
  button(app, new RegExp(`^${kind}, .*${state}`));

export async function signIn(app: App, email: string, readCode: () => string | Promise<string>) {
  await app.getByRole('textbox', { name: 'Email address' }).fill(email);
  await button(app, 'Sign in').click();
  const code = app.getByRole('textbox', { name: 'Sign-in code' });
  await code.waitFor();
  await code.fill(await readCode());
  await expect(button(app, 'Take photo')).toBeVisible();
}

export async function pickProject(app: App, name: string) {
  const choice = app.getByRole('radio', { name, exact: true });
  await choice.click();
  await expect(choice).toBeHidden();
}

export async function chooseProject(app: App, name: string) {
  await button(app, /^Project: /).click();
  await pickProject(app, name);
  await expect(button(app, /^Project: /)).toContainText(name);
}

const expectSaved = (app: App, kind: Kind) =>
  expect(app.getByRole('status').filter({ hasText: `${kind} saved` })).toBeVisible();

export async function takePhoto(app: App) {
  await button(app, 'Take photo').click();
  await expectSaved(app, 'Photo');
}

export async function startRecording(app: App, kind: Exclude<Kind, 'Photo'>) {
  await openTab(app, kind);
  await button(app, 'Start recording').click();
  await expect(button(app, 'Stop recording')).toBeEnabled();
}

export async function stopRecording(app: App, kind: Exclude<Kind, 'Photo'>) {
  await button(app, 'Stop recording').click();
  await expectSaved(app, kind);
}

/** Opens the library's only capture of this kind. */
export async function openCapture(app: App, kind: Kind, state?: string) {
  await openTab(app, 'Library');
  await libraryRow(app, kind, state).click();
  await expect(heading(app, kind)).toBeVisible();
}

export async function expectVerdict(app: App, verdict: 'Match' | 'Mismatch') {
  await button(app, 'Verify').click();
  await expect(app.getByText(verdict, { exact: true })).toBeVisible();
}

export const shownDigest = (app: App) =>
  group(app, 'SHA-256 digest')
    .getByText(/^[0-9a-f]{64}$/)
    .innerText();

export const expectHistory = (app: App, states: string[]) =>
  expect(app.getByRole('list', { name: 'History' }).getByRole('listitem')).toHaveText(
    states.map((state) => new RegExp(`^${state}`)),
  );
