import { afterAll, afterEach, expect, it, jest } from '@jest/globals';
import type { Core } from '@sitecairn/capture-core';
import { endAudio } from '@sitecairn/test/doubles/native/audio';
import { SAMPLE_PHOTO } from '@sitecairn/test/doubles/native/camera';
import { location, measureByGps } from '@sitecairn/test/doubles/native/location';
import { traffic } from '@sitecairn/test/doubles/native/networking';
import { isIos } from '@sitecairn/test/doubles/native/support';
import { setLink, system } from '@sitecairn/test/doubles/native/system';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { AppRegistry } from 'react-native';
// With an empty cache, the screens' libraries take long to compile. Here no time limit runs.
import '../src';

const EMAIL = 'surveyor@example.com';
const PROJECT = 'North Quay';
const DIGEST = createHash('sha256').update(SAMPLE_PHOTO).digest('hex');

configure({ asyncUtilTimeout: 30_000 });

const api = fork(require.resolve('@sitecairn/test/harness/forked-api'), [EMAIL, PROJECT], {
  execArgv: ['--import', 'tsx'],
});
const apiEnded = once(api, 'exit');
const apiStarted = nextReport();
let core: Core | undefined;

afterEach(() => core?.stop());
afterAll(async () => {
  if (api.connected) api.disconnect();
  await apiEnded;
});

async function nextReport() {
  const [report] = await Promise.race([once(api, 'message'), apiEnded]);
  if (!report?.url) throw new Error('The API has ended.');
  return report;
}

function serverReport() {
  api.send('report');
  return nextReport();
}

function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index.js');
  const Root = register.mock.calls.find(([name]) => name === 'Sitecairn')![1]();
  render(<Root />);
  core = screen.UNSAFE_root.find(({ props }) => props.core).props.core;
  // As on a phone, the core changes the screens in its own time, outside any `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // The app draws nothing until the system has said where the screen's edges are.
  const safeArea = screen.UNSAFE_root.find(({ type }) => String(type) === 'RNCSafeAreaProvider');
  fireEvent(safeArea, 'insetsChange', {
    nativeEvent: {
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
      frame: { x: 0, y: 0, width: 390, height: 844 },
    },
  });
}

async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

it('boots to Sign-in, and takes each kind of capture from the shutter to the real server', async () => {
  system.serverUrl = (await apiStarted).url;
  system.utcOffsetMinutes = 600;
  setLink('wifi');
  const logged = jest.spyOn(console, 'error');
  launch();

  fireEvent.changeText(await screen.findByLabelText('Email address'), EMAIL);
  await press('button', 'Sign in');
  const codeField = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(codeField, (await serverReport()).code);

  await press('button', /^Project: /);
  await press('radio', PROJECT);
  await screen.findByRole('button', { name: new RegExp(`^Project: ${PROJECT}`) });
  await waitFor(() => expect(location.observing).not.toBeNull());
  measureByGps(4);
  await press('button', 'Take photo');
  await screen.findByRole('button', { name: 'Open last capture', disabled: false });

  await press('tab', 'Video');
  await press('button', 'Start recording');
  await press('button', 'Stop recording');
  await press('tab', 'Audio');
  await press('button', 'Start recording');
  await screen.findByRole('button', { name: 'Stop recording', disabled: false });
  endAudio('call');
  await screen.findByText('Recording interrupted');

  await press('tab', 'Library');
  for (const type of ['Photo', 'Video', 'Audio']) {
    await screen.findByRole('button', { name: new RegExp(`^${type}, .*Staged`) });
  }
  await press('tab', /^Transfers/);
  await screen.findByRole('button', { name: 'Pause all' });
  await press('tab', 'Settings');
  await screen.findByRole('switch', { name: 'Cloud backup', checked: false });

  await press('tab', 'Library');
  await press('button', /^Photo, /);
  await press('button', 'Verify');
  await screen.findByText('Match');
  await press('button', 'Copy digest');
  expect(system.clipboard).toBe(DIGEST);

  const { staged } = await serverReport();
  expect(staged).toHaveLength(3);
  expect(staged).toContainEqual(expect.objectContaining({ type: 'video', interrupted: false }));
  expect(staged).toContainEqual(
    expect.objectContaining({ type: 'audio', interruptReason: 'call' }),
  );
  expect(staged).toContainEqual(
    expect.objectContaining({
      sha256: DIGEST,
      accuracyM: 4,
      capturedAt: expect.stringMatching(/\+10:00$/),
      osVersion: isIos ? 'iOS 26.1' : 'Android 16',
    }),
  );
  expect(traffic.requests.filter(({ url }) => !url.startsWith(system.serverUrl))).toEqual([]);
  expect(logged).not.toHaveBeenCalled();
});
