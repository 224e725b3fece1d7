import { borrowDevice } from './devices';
import type { MediaFeed } from './recorder';

/** A microphone that is already allowed opens within this time, so no tone leaks into its recording. */
const TONE_DELAY_S = 0.4;

/** A note that swells and fades, so that a level meter has something to show. */
function startTone(context: AudioContext): AudioNode {
  const volume = new GainNode(context, { gain: 0.12 });
  const note = new OscillatorNode(context, { frequency: 330 });
  note.connect(volume);
  note.start(context.currentTime + TONE_DELAY_S);
  for (const frequency of [0.7, 2.3]) {
    const swell = new OscillatorNode(context, { frequency });
    swell.connect(new GainNode(context, { gain: 0.05 })).connect(volume.gain);
    swell.start();
  }
  return volume;
}

/** The computer's microphone, or a tone for as long as there is none. */
export function openSound(): MediaFeed {
  const context = new AudioContext();
  const output = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
  const analyser = new AnalyserNode(context);
  const samples = new Float32Array(analyser.fftSize);
  const tone = startTone(context);
  tone.connect(analyser).connect(output);

  const giveBack = borrowDevice({ audio: true }, (microphone) => {
    tone.disconnect();
    context.createMediaStreamSource(microphone).connect(analyser);
  });

  return {
    tracks: output.stream.getTracks(),
    level() {
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.sqrt(Math.max(0, ...samples) * 2));
    },
    close() {
      giveBack();
      void context.close();
    },
  };
}
