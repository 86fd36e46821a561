import {toLocalFile} from './chooseFiles';

const PROGRESS_INTERVAL_MS = 100;

const createLevelMeter = stream => {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return {
    readLevel: () => {
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.max(...samples.map(Math.abs)));
    },
    close: () => context.close(),
  };
};

export const createAudioRecorder = () => {
  let recording = null;

  return {
    start: async ({onProgress}) => {
      const stream = await navigator.mediaDevices.getUserMedia({audio: true});
      const recorder = new MediaRecorder(stream);
      const meter = createLevelMeter(stream);
      const startedAtMs = performance.now();
      const timer = setInterval(
        () =>
          onProgress({
            durationMs: performance.now() - startedAtMs,
            level: meter.readLevel(),
          }),
        PROGRESS_INTERVAL_MS,
      );
      recorder.start();
      recording = {recorder, meter, timer};
    },

    stop: async () => {
      const {recorder, meter, timer} = recording;
      clearInterval(timer);
      const {data} = await new Promise(resolve => {
        recorder.addEventListener('dataavailable', resolve);
        recorder.stop();
      });
      recorder.stream.getTracks().forEach(track => track.stop());
      await meter.close();
      return toLocalFile(data, 'Voice message.webm');
    },
  };
};
