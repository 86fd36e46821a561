import {useDeferredValue, useEffect, useMemo, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSession} from '../../hooks/useRuntime';
import {searchSegments} from '../../utils/transcriptText';
import TranscriptRow from './TranscriptRow';
import TranscriptSearchBar from './TranscriptSearchBar';

const STICKY_INDEXES = [1];
// Leaves the sticky search bar and the end of the previous line above the target.
const SCROLL_MARGIN = 130;

/**
 * The lines of a transcript under header, with a search bar that sticks to the top.
 * It opens at the line spoken at startMs. The rows are not recycled, because recycling
 * would remount the sticky search field and drop its focus.
 */
const TranscriptViewer = ({header, segments, startMs}) => {
  const userId = useSession(state => state.user?.id);
  const scrollRef = useRef(null);
  const offsetsRef = useRef([]);
  const [query, setQuery] = useState('');
  const [matchIndex, setMatchIndex] = useState(0);
  const searchedQuery = useDeferredValue(query);
  const {rangesBySegment, matches} = useMemo(
    () => searchSegments(segments, searchedQuery),
    [segments, searchedQuery],
  );
  const currentMatch = matches[matchIndex];
  const openingIndex = segments.findLastIndex(
    segment => segment.startMs <= startMs,
  );

  const scrollToSegment = (segmentIndex, animated) =>
    scrollRef.current.scrollTo({
      y: Math.max(0, offsetsRef.current[segmentIndex] - SCROLL_MARGIN),
      animated,
    });

  useEffect(() => {
    if (currentMatch) {
      scrollToSegment(currentMatch.segmentIndex, true);
    }
  }, [currentMatch]);

  const handleQueryChange = text => {
    setQuery(text);
    setMatchIndex(0);
  };

  const handleRowLayout = (segmentIndex, {y}) => {
    const isFirstLayout = offsetsRef.current[segmentIndex] === undefined;
    offsetsRef.current[segmentIndex] = y;
    if (isFirstLayout && segmentIndex === openingIndex) {
      scrollToSegment(segmentIndex, false);
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      className="flex-1"
      stickyHeaderIndices={STICKY_INDEXES}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive">
      <View>{header}</View>
      <TranscriptSearchBar
        query={query}
        matchIndex={matchIndex}
        matchCount={matches.length}
        onQueryChange={handleQueryChange}
        onStep={step =>
          setMatchIndex((matchIndex + step + matches.length) % matches.length)
        }
      />
      {segments.map((segment, index) => (
        <View
          key={index}
          onLayout={({nativeEvent}) =>
            handleRowLayout(index, nativeEvent.layout)
          }>
          <TranscriptRow
            segment={segment}
            isOwn={segment.speakerUserId === userId}
            isMarked={index === openingIndex}
            ranges={rangesBySegment[index]}
            currentRangeIndex={
              currentMatch?.segmentIndex === index
                ? currentMatch.rangeIndex
                : -1
            }
          />
        </View>
      ))}
    </ScrollView>
  );
};

export default TranscriptViewer;
