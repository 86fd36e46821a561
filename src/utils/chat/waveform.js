export const WAVEFORM_BAR_COUNT = 40;
export const MAX_WAVEFORM_VALUE = 100;

/** Resamples `values` to `count` entries, each the peak of its interval. */
export const resamplePeaks = (values, count) =>
  Array.from({length: count}, (_, index) => {
    const start = Math.floor((index * values.length) / count);
    const end = Math.floor(((index + 1) * values.length) / count);
    return Math.max(0, ...values.slice(start, Math.max(end, start + 1)));
  });

/** Reduces microphone `levels` to integers, with the loudest at 100. */
export const buildWaveform = levels => {
  const peaks = resamplePeaks(levels, WAVEFORM_BAR_COUNT);
  const loudest = Math.max(...peaks) || 1;
  return peaks.map(peak => Math.round((peak / loudest) * MAX_WAVEFORM_VALUE));
};
