import {format} from 'date-fns/format';
import {formatTimer} from './formatTime';
import {findMatchRanges} from './searchText';

// One shared value lets the rows without a match skip rendering while the user types.
const NO_RANGES = [];

export const formatSegmentTime = startMs => formatTimer(startMs / 1000, 2);

/** Adds `speakerName`, the reader's own name for each segment's speaker. */
export const nameSpeakers = (segments, resolveParty) =>
  segments.map(segment => ({
    ...segment,
    speakerName: resolveParty({
      userId: segment.speakerUserId,
      e164: segment.speakerNumber,
      name: segment.speakerUserId && segment.speaker,
    }).name,
  }));

const toSingleLine = text => text.replace(/\s+/g, ' ').trim();

/** One `[mm:ss] Speaker: text` line per segment. */
export const formatTranscriptText = namedSegments =>
  namedSegments
    .map(({startMs, speakerName, text}) =>
      toSingleLine(`[${formatSegmentTime(startMs)}] ${speakerName}: ${text}`),
    )
    .join('\n') + '\n';

export const getTranscriptFileName = (title, startedAt) =>
  `Call with ${title} ${format(startedAt, 'yyyy-MM-dd HH.mm')}.txt`;

/** Returns each segment's match ranges, and all matches in order as {segmentIndex, rangeIndex}. */
export const searchSegments = (segments, query) => {
  const rangesBySegment = segments.map(({text}) => {
    const ranges = findMatchRanges(text, query);
    return ranges.length > 0 ? ranges : NO_RANGES;
  });
  const matches = rangesBySegment.flatMap((ranges, segmentIndex) =>
    ranges.map((_, rangeIndex) => ({segmentIndex, rangeIndex})),
  );
  return {rangesBySegment, matches};
};
