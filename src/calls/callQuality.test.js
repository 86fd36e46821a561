import {rateQuality, readQualitySample} from './callQuality';

const createSample = overrides => ({
  receivedCount: 100,
  lostCount: 0,
  jitterSec: 0.005,
  roundTripSec: 0.04,
  ...overrides,
});

test.each([
  ['good', {}],
  ['fair', {lostCount: 10}],
  ['poor', {lostCount: 40}],
  ['fair', {roundTripSec: 0.4}],
  ['poor', {jitterSec: 0.2}],
])('rates a call %s with %j', (expectedQuality, overrides) => {
  expect(rateQuality(null, createSample(overrides))).toBe(expectedQuality);
});

test('ignores loss from before the previous sample', () => {
  const previousSample = createSample({lostCount: 90});

  expect(
    rateQuality(
      previousSample,
      createSample({lostCount: 90, receivedCount: 200}),
    ),
  ).toBe('good');
});

test('reads the round trip of the selected candidate pair only', () => {
  const report = new Map(
    [
      {id: 'transport', type: 'transport', selectedCandidatePairId: 'udp'},
      {id: 'udp', type: 'candidate-pair', currentRoundTripTime: 0.02},
      {id: 'tcp', type: 'candidate-pair', currentRoundTripTime: 0.9},
    ].map(entry => [entry.id, entry]),
  );

  expect(readQualitySample(report).roundTripSec).toBe(0.02);
});
