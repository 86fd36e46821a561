import {format} from 'date-fns/format';
import {formatTimer} from '../formatTime';
import {findMatchRanges} from '../searchText';

// One shared value lets the rows without a match skip rendering while the user types.
const NO_RANGES = [];

export const formatSegmentTime = startMs => formatTimer(startMs / 1000, 2);

/** Adds `speakerName`: the name under which the reader sees that speaker in record, the call's history row. */
export const nameSpeakers = (segments, record, resolveParty) => {
  const parties = [record.remote, ...record.participants];
  const getName = ({speakerUserId: userId, speakerNumber: e164, speaker}) =>
    resolveParty(
      userId
        ? {userId, name: speaker}
        : (parties.find(party => e164 && party.e164 === e164) ?? {e164}),
    ).name;
  return segments.map(segment => ({...segment, speakerName: getName(segment)}));
};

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
