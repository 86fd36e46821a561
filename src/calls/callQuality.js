// Redundant audio conceals moderate loss, so the limits are higher than for plain Opus.
const FAIR_LIMITS = {lossRatio: 0.05, roundTripSec: 0.3, jitterSec: 0.05};
const POOR_LIMITS = {lossRatio: 0.2, roundTripSec: 0.6, jitterSec: 0.15};

const sumField = (stats, field) =>
  stats.reduce((sum, entry) => sum + (entry[field] ?? 0), 0);

const getMaximum = (stats, field) =>
  Math.max(0, ...stats.map(entry => entry[field] ?? 0));

/** Reduces an RTCStatsReport to the audio counters that rateQuality compares. */
export const readQualitySample = report => {
  const stats = [...report.values()];
  const selectAudio = type =>
    stats.filter(entry => entry.type === type && entry.kind === 'audio');
  const inbound = selectAudio('inbound-rtp');
  const selectedPairIds = stats.map(entry => entry.selectedCandidatePairId);
  return {
    receivedCount: sumField(inbound, 'packetsReceived'),
    lostCount: sumField(inbound, 'packetsLost'),
    jitterSec: getMaximum(inbound, 'jitter'),
    roundTripSec: getMaximum(
      stats.filter(entry => selectedPairIds.includes(entry.id)),
      'currentRoundTripTime',
    ),
  };
};

/** @returns {'good'|'fair'|'poor'} the quality between two samples of one connection */
export const rateQuality = (previousSample, sample) => {
  const lostCount = sample.lostCount - (previousSample?.lostCount ?? 0);
  const receivedCount =
    sample.receivedCount - (previousSample?.receivedCount ?? 0);
  const lossRatio = lostCount > 0 ? lostCount / (lostCount + receivedCount) : 0;
  const exceedsLimits = limits =>
    lossRatio >= limits.lossRatio ||
    sample.roundTripSec >= limits.roundTripSec ||
    sample.jitterSec >= limits.jitterSec;

  if (exceedsLimits(POOR_LIMITS)) {
    return 'poor';
  }
  return exceedsLimits(FAIR_LIMITS) ? 'fair' : 'good';
};
