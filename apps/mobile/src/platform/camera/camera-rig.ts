import type { Release, SystemStop } from '@sitecairn/capture-core';
import {
  type CameraController,
  type CameraOrientation,
  type CameraOutput,
  type CameraPreviewOutput,
  type CameraSession,
  type InterruptionReason,
  VisionCamera,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../services';
import { reportError } from '../errors';
import { abilitiesOf, adjustLens, type LensSettings } from './lens';

const STOP_CAUSES: Partial<Record<InterruptionReason, SystemStop>> = {
  'audio-device-in-use-by-another-client': 'call',
  'video-device-not-available-in-background': 'backgrounded',
};

interface RigSetup extends Pick<ViewfinderProps, 'facing' | 'onReady' | 'onError'> {
  preview: CameraPreviewOutput;
  output: CameraOutput;
  /** The camera is released only once this has resolved. */
  beforeClose(): Promise<void>;
}

export interface CameraRig {
  open(setup: RigSetup): Release;
  adjust(settings: LensSettings): void;
  /** A capture from an output that is not fed crashes the app on iOS, and may hang on Android. */
  isFeeding(output: CameraOutput): boolean;
  /** How the phone is held. The screen itself stays in portrait. */
  orientation(): CameraOrientation;
  /** Why the system is keeping the camera from us, where it has said. */
  interruption(): SystemStop | undefined;
}

/**
 * The one camera session. The library's `Camera` component is not used, because it reconfigures the
 * moment a prop changes, and that aborts the photos which are still on their way.
 */
export function createCameraRig(): CameraRig {
  const tilt = VisionCamera.createOrientationManager('device');
  let session: CameraSession | undefined;
  let sessionPreview: CameraPreviewOutput | undefined;
  let fedOutput: CameraOutput | undefined;
  let current: { setup: RigSetup; controller?: CameraController } | undefined;
  let lens: LensSettings = { torch: false, zoom: 1 };
  let orientation: CameraOrientation = 'up';
  let interruption: SystemStop | undefined;
  let lastChange = Promise.resolve();

  function applyLens(): void {
    if (current?.controller) adjustLens(current.controller, lens);
  }

  function onRunning(): void {
    interruption = undefined;
    // The system resets the torch and the zoom whenever the camera closes.
    applyLens();
    if (current?.controller) current.setup.onReady(abilitiesOf(current.controller));
  }

  async function createSession(): Promise<CameraSession> {
    const created = await VisionCamera.createCameraSession(false);
    created.addOnStartedListener(onRunning);
    created.addOnErrorListener((error) => current?.setup.onError(error));
    created.addOnInterruptionStartedListener((reason) => void (interruption = STOP_CAUSES[reason]));
    created.addOnInterruptionEndedListener(() => {
      if (created.isRunning) onRunning();
    });
    return created;
  }

  async function connect(opening: NonNullable<typeof current>): Promise<void> {
    if (current !== opening) return;
    const { facing, preview } = opening.setup;
    // On Android a session dies with its activity, while this code runs on. A new view gets a new one.
    if (!session || sessionPreview !== preview) {
      await session?.stop();
      await session?.configure([]);
      session = await createSession();
      sessionPreview = preview;
    }
    // The first output has the most say in the choice of resolution.
    const outputs = [opening.setup.output, preview];
    const [controller] = await session.configure([
      {
        input: facing,
        // Mirrored, the writing in a picture from the front camera would run backwards.
        outputs: outputs.map((output) => ({ output, mirrorMode: 'off' })),
        constraints: outputs.map((output) => ({ resolutionBias: output })),
      },
    ]);
    tilt.startOrientationUpdates((held) => void (orientation = held));
    await session.start();
    opening.controller = controller;
    fedOutput = opening.setup.output;
    // On Android the camera opens only later, and the listener hears of it.
    if (session.isRunning) onRunning();
  }

  async function disconnect({ beforeClose }: RigSetup): Promise<void> {
    await beforeClose();
    fedOutput = undefined;
    // The next setup is already waiting, and takes over the running session.
    if (current) return;
    tilt.stopOrientationUpdates();
    await session?.stop();
  }

  return {
    open(setup) {
      const opening = { setup };
      current = opening;
      lastChange = lastChange
        .then(() => connect(opening))
        .catch((error: unknown) => (current === opening ? setup.onError(error) : undefined));
      return () => {
        if (current !== opening) return;
        current = undefined;
        lastChange = lastChange.then(() => disconnect(setup)).catch(reportError);
      };
    },
    adjust(settings) {
      lens = settings;
      applyLens();
    },
    isFeeding: (output) => output === fedOutput && session?.isRunning === true,
    orientation: () => orientation,
    interruption: () => interruption,
  };
}
