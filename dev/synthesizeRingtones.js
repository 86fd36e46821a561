/**
 * Synthesizes assets/ringtones/*.wav. Run with `node dev/synthesizeRingtones.js`.
 * Each file is one cycle: the phone loops it while a call rings.
 */
const {Buffer} = require('node:buffer');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'ringtones');
const SAMPLE_RATE_HZ = 22050;
const CYCLE_DURATION_SEC = 4;
const ATTACK_DURATION_SEC = 0.004;
const RELEASE_DURATION_SEC = 0.03;
const PEAK_AMPLITUDE = 0.85 * 32767;

// An instrument is a list of partials: [frequency ratio, gain, decay per second].
const WOOD_BAR = [
  [1, 1, 7],
  [3.93, 0.3, 20],
  [9.2, 0.08, 45],
];
const TUBULAR_BELL = [
  [1, 1, 2.2],
  [2, 0.35, 3],
  [2.76, 0.25, 4.5],
  [5.4, 0.1, 8],
];
const PLUCKED_STRING = [
  [1, 1, 4],
  [2, 0.5, 6],
  [3, 0.25, 9],
  [4, 0.12, 13],
];
const SOFT_SQUARE = [
  [1, 1, 0],
  [3, 0.2, 0],
  [5, 0.06, 0],
];

/** Spaces MIDI pitches stepSec apart. A null pitch is a rest. */
const createPhrase = (pitches, {startSec = 0, stepSec, durationSec}) =>
  pitches
    .map((pitch, index) => ({
      pitch,
      startSec: startSec + index * stepSec,
      durationSec,
    }))
    .filter(note => note.pitch !== null);

const createTrill = startSec =>
  createPhrase(
    Array.from({length: 12}, (_, index) => (index % 2 === 0 ? 81 : 85)),
    {startSec, stepSec: 0.05, durationSec: 0.06},
  );

const RINGTONES = {
  marimba: {
    instrument: WOOD_BAR,
    notes: createPhrase(
      [74, 78, 81, null, 78, 83, 81, null, 76, 79, 83, null, 81, 78, 86],
      {stepSec: 0.16, durationSec: 0.8},
    ),
  },
  chime: {
    instrument: TUBULAR_BELL,
    notes: createPhrase([79, 84, 86, 88], {stepSec: 0.38, durationSec: 2.4}),
  },
  desk: {
    instrument: SOFT_SQUARE,
    notes: [...createTrill(0), ...createTrill(0.85)],
  },
  pulse: {
    instrument: SOFT_SQUARE,
    notes: createPhrase(
      [76, 76, 83, null, null, null, 76, 76, 88, null, null, null, 76, 76, 83],
      {stepSec: 0.15, durationSec: 0.1},
    ),
  },
  ripple: {
    instrument: PLUCKED_STRING,
    notes: createPhrase(
      [65, 72, 76, 79, 81, 84, 81, 79, 67, 74, 77, 81, 83, 86, 88, 91],
      {stepSec: 0.13, durationSec: 1.2},
    ),
  },
};

const getNoteSample = (instrument, {pitch, durationSec}, timeSec) => {
  const frequencyHz = 440 * 2 ** ((pitch - 69) / 12);
  const envelope = Math.min(
    1,
    timeSec / ATTACK_DURATION_SEC,
    (durationSec - timeSec) / RELEASE_DURATION_SEC,
  );
  return instrument
    .filter(([ratio]) => ratio * frequencyHz < SAMPLE_RATE_HZ / 2)
    .reduce(
      (sum, [ratio, gain, decayPerSec]) =>
        sum +
        envelope *
          gain *
          Math.exp(-decayPerSec * timeSec) *
          Math.sin(2 * Math.PI * ratio * frequencyHz * timeSec),
      0,
    );
};

const renderSamples = ({instrument, notes}) => {
  const samples = new Float64Array(CYCLE_DURATION_SEC * SAMPLE_RATE_HZ);
  for (const note of notes) {
    const startIndex = Math.round(note.startSec * SAMPLE_RATE_HZ);
    for (let index = 0; index < note.durationSec * SAMPLE_RATE_HZ; index++) {
      samples[startIndex + index] += getNoteSample(
        instrument,
        note,
        index / SAMPLE_RATE_HZ,
      );
    }
  }
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)));
  return Int16Array.from(samples, sample => (sample / peak) * PEAK_AMPLITUDE);
};

/** Encodes samples as a mono 16-bit PCM WAV file. */
const encodeWav = samples => {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
};

for (const [ringtoneId, ringtone] of Object.entries(RINGTONES)) {
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, `ringtone_${ringtoneId}.wav`),
    encodeWav(renderSamples(ringtone)),
  );
}
