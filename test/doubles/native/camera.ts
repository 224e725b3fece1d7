// The native objects of react-native-vision-camera, with each platform's own habits.

import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createEvent, freshEachTest, isIos, nextTurn } from './support';

export const SAMPLE_PHOTO = readFileSync(join(__dirname, '../../samples/photo.jpg'));

interface Connection {
  input: 'back' | 'front';
  outputs: { output: { options?: object }; mirrorMode: string }[];
}

export const sensor = freshEachTest(() => ({
  permissions: { camera: 'authorized', microphone: 'authorized' },
  userAllows: true,
  connection: undefined as Connection | undefined,
  running: false,
  /** A session opens the camera only for the Android activity that it was made in. */
  activityId: 1,
  crashed: false,
  torch: 'off',
  zoom: 1,
  onTilt: undefined as ((orientation: string) => void) | undefined,
  /** The orientation that each photo was taken in. */
  photos: [] as string[],
  heldBuffers: 0,
  /** Photos develop one after another, each once this has resolved. */
  developing: Promise.resolve(),
  givesFrames: true,
  /** Ends the running video, with an error if there is a message. */
  endVideo: undefined as ((errorMessage?: string) => void) | undefined,
  interruptions: createEvent<string>(),
}));

const devices = [
  { id: '0', position: 'back', hasTorch: true },
  { id: '1', position: 'front', hasTorch: false },
];
let closeCount = 0;

function closeSensor() {
  closeCount += 1;
  Object.assign(sensor, { running: false, torch: 'off', zoom: 1 });
  sensor.endVideo?.(isIos ? 'Error Domain=AVFoundationErrorDomain Code=-11818' : undefined);
}

function mustBeConnected(output: object) {
  if (sensor.connection?.outputs.some((one) => one.output === output)) return;
  throw new Error('The output is not connected to the session.');
}

function createController({ input }: Connection) {
  const device = devices.find(({ position }) => position === input)!;
  const [minZoom, maxZoom] = isIos ? [1, 123] : [0.6, 8];
  function mustBeOpen() {
    if (!isIos && !sensor.running) throw new Error('CameraControl$OperationCanceledException');
  }
  return {
    device,
    minZoom,
    maxZoom,
    async setZoom(zoom: number) {
      if (zoom < minZoom || zoom > maxZoom) throw new Error('The zoom is out of range.');
      mustBeOpen();
      sensor.zoom = zoom;
    },
    async setTorchMode(mode: string) {
      if (!device.hasTorch && (!isIos || mode === 'on')) throw new Error('There is no torch.');
      mustBeOpen();
      sensor.torch = mode;
    },
  };
}

function createSession() {
  const started = createEvent();
  const { activityId } = sensor;
  let wanted = false;
  function openSensor() {
    if (!wanted || sensor.running || activityId !== sensor.activityId) return;
    sensor.running = true;
    started.emit();
  }
  return {
    get isRunning() {
      return sensor.running;
    },
    async configure(connections: Connection[]) {
      await nextTurn();
      if (sensor.permissions.camera !== 'authorized') throw new Error('No permission.');
      closeSensor();
      [sensor.connection] = connections;
      return connections.map(createController);
    },
    async start() {
      wanted = true;
      if (isIos) openSensor();
      else setImmediate(openSensor);
    },
    async stop() {
      wanted = false;
      closeSensor();
    },
    addOnStartedListener: started.subscribe,
    addOnErrorListener: createEvent().subscribe,
    addOnInterruptionStartedListener: sensor.interruptions.subscribe,
    addOnInterruptionEndedListener: createEvent().subscribe,
  };
}

function createPhotoOutput(options: object) {
  const output = {
    options,
    outputOrientation: 'up',
    async capturePhoto() {
      mustBeConnected(output);
      if (isIos && !sensor.running) sensor.crashed = true;
      const [orientation, closesBefore] = [output.outputOrientation, closeCount];
      await (sensor.developing = sensor.developing.then(nextTurn));
      if (!sensor.running || closeCount !== closesBefore) throw new Error('The camera is closed.');
      if (!isIos && sensor.heldBuffers >= 4) throw new Error('No buffer is free.');
      sensor.heldBuffers += 1;
      sensor.photos.push(orientation);
      return {
        saveToFileAsync: async (path: string) => writeFileSync(path, SAMPLE_PHOTO),
        dispose: () => void (sensor.heldBuffers -= 1),
      };
    },
  };
  return output;
}

function createRecorder(output: object, filePath: string) {
  const recorder = {
    recordedDuration: isIos ? NaN : 0,
    startRecording: (
      onFinished: (path: string, reason: string) => void,
      onError: (error: Error) => void,
    ) =>
      new Promise<void>((resolve, reject) => {
        mustBeConnected(output);
        const { givesFrames } = sensor;
        sensor.endVideo = (errorMessage) => {
          sensor.endVideo = undefined;
          if (errorMessage) (givesFrames ? onError : reject)(new Error(errorMessage));
          else onFinished(filePath, 'stopped');
        };
        if (!givesFrames) return;
        writeFileSync(filePath, 'first frames');
        recorder.recordedDuration = 1.5;
        resolve();
      }),
    async stopRecording() {
      if (!isIos && !sensor.endVideo) throw new Error('Not recording.');
      recorder.recordedDuration = 0;
      setImmediate(() => sensor.endVideo?.());
    },
  };
  return recorder;
}

function createVideoOutput(options: object) {
  const output = {
    options,
    outputOrientation: 'up',
    createRecorder: async ({ filePath }: { filePath: string }) => createRecorder(output, filePath),
  };
  return output;
}

async function ask(name: 'camera' | 'microphone') {
  // Android would ask once more after a first refusal.
  const refusal = isIos ? 'denied' : 'not-determined';
  sensor.permissions[name] = sensor.userAllows ? 'authorized' : refusal;
  return sensor.userAllows;
}

export const CameraFactory = {
  get cameraPermissionStatus() {
    return sensor.permissions.camera;
  },
  get microphonePermissionStatus() {
    return sensor.permissions.microphone;
  },
  requestCameraPermission: () => ask('camera'),
  requestMicrophonePermission: () => ask('microphone'),
  createDeviceFactory: async () => ({
    cameraDevices: devices,
    addOnCameraDevicesChangedListener: createEvent().subscribe,
  }),
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({}),
  createPhotoOutput,
  createVideoOutput,
  createOrientationManager: (source: string) => ({
    // The interface is locked to portrait, so only the device ever turns.
    startOrientationUpdates(onTilt: (orientation: string) => void) {
      if (source === 'device') sensor.onTilt = onTilt;
    },
    stopOrientationUpdates: () => void (sensor.onTilt = undefined),
  }),
};
