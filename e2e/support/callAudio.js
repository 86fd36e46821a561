const {expect} = require('./fixtures');

// Above hold music and ringback, and inside the band of G.711.
const TONES_HZ = {rosa: 900, ben: 1300, mei: 1700, dana: 2300, luis: 2900};

const MEASUREMENT_MS = 600;
const AUDIBLE_LEVEL_DB = -50;
const HOLD_MUSIC_BAND_HZ = [190, 700];

/** Runs in the page: every microphone that the app opens plays a sine of toneHz. */
const installToneMicrophone = toneHz => {
  const {mediaDevices} = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async constraints => {
    if (!constraints.audio) {
      return getUserMedia(constraints);
    }
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context, {frequency: toneHz});
    const destination = context.createMediaStreamDestination();
    oscillator
      .connect(new GainNode(context, {gain: 0.25}))
      .connect(destination);
    oscillator.start();
    return destination.stream;
  };
};

/** Runs in the page: resolves to the highest level in dB of each band, over all audio that it plays. */
const measureBandLevels = async ({bands, durationMs}) => {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, {
    fftSize: 4096,
    smoothingTimeConstant: 0,
  });
  const sources = [...document.querySelectorAll('audio')]
    .filter(audioElement => audioElement.srcObject)
    .map(audioElement =>
      context.createMediaStreamSource(audioElement.srcObject),
    );
  sources.forEach(source => source.connect(analyser));
  const spectrum = new Float32Array(analyser.frequencyBinCount);
  const getBinIndex = frequencyHz =>
    Math.round((frequencyHz * analyser.fftSize) / context.sampleRate);
  let levels = bands.map(() => -Infinity);
  while (context.currentTime * 1000 < durationMs) {
    await new Promise(requestAnimationFrame);
    analyser.getFloatFrequencyData(spectrum);
    levels = bands.map(([lowHz, highHz], index) =>
      Math.max(
        levels[index],
        ...spectrum.subarray(getBinIndex(lowHz), getBinIndex(highHz) + 1),
      ),
    );
  }
  await context.close();
  return levels;
};

/** Resolves to the names of the people, and 'music', that the page plays now. */
const listAudibleSources = async page => {
  const bandsByName = {
    music: HOLD_MUSIC_BAND_HZ,
    ...Object.fromEntries(
      Object.entries(TONES_HZ).map(([name, toneHz]) => [
        name,
        [toneHz - 20, toneHz + 20],
      ]),
    ),
  };
  const levels = await page.evaluate(measureBandLevels, {
    bands: Object.values(bandsByName),
    durationMs: MEASUREMENT_MS,
  });
  return Object.keys(bandsByName).filter(
    (_, index) => levels[index] > AUDIBLE_LEVEL_DB,
  );
};

/** Waits until the page plays exactly expectedSources: keys of TONES_HZ, or 'music'. */
const expectToHear = (page, expectedSources) =>
  expect
    .poll(async () => (await listAudibleSources(page)).sort(), {intervals: [0]})
    .toEqual([...expectedSources].sort());

/** Returns the openPhone options of a phone whose microphone plays the tone of name. */
const withTone = name => ({
  preparePage: page =>
    page.addInitScript(installToneMicrophone, TONES_HZ[name]),
});

module.exports = {TONES_HZ, expectToHear, withTone};
