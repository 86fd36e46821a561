import {useDeferredValue, useEffect, useMemo, useRef, useState} from 'react';
import {useSession} from '../../hooks/useRuntime';
import {searchSegments} from '../../utils/call/transcriptText';
import StickyBarList from './StickyBarList';
import TranscriptRow from './TranscriptRow';
import TranscriptSearchBar from './TranscriptSearchBar';

/** header, a search bar and the lines of a transcript. It opens at the line spoken at startMs. */
const TranscriptViewer = ({header, segments, startMs}) => {
  const userId = useSession(state => state.user?.id);
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [matchIndex, setMatchIndex] = useState(0);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const searchedQuery = useDeferredValue(query);
  const {rangesBySegment, matches} = useMemo(
    () => searchSegments(segments, searchedQuery),
    [segments, searchedQuery],
  );
  const currentMatch = matches[matchIndex];
  const openingIndex = segments.findLastIndex(
    segment => segment.startMs <= startMs,
  );

  // Segments are renamed whenever a colleague or contact changes, which must not scroll the list.
  const matchSegmentIndex = currentMatch?.segmentIndex;
  useEffect(() => {
    if (isListLoaded && matchSegmentIndex !== undefined) {
      listRef.current.scrollToIndex({index: matchSegmentIndex, animated: true});
    }
  }, [isListLoaded, matchSegmentIndex, matchIndex, searchedQuery]);

  const handleLoad = () => {
    setIsListLoaded(true);
    if (openingIndex >= 0) {
      listRef.current.scrollToIndex({index: openingIndex, animated: false});
    }
  };

  const handleQueryChange = text => {
    setQuery(text);
    setMatchIndex(0);
  };

  const renderItem = ({item: segment, index}) => (
    <TranscriptRow
      segment={segment}
      isOwn={segment.speakerUserId === userId}
      isMarked={index === openingIndex}
      ranges={rangesBySegment[index]}
      currentRangeIndex={
        matchSegmentIndex === index ? currentMatch.rangeIndex : -1
      }
    />
  );

  return (
    <StickyBarList
      ref={listRef}
      header={header}
      bar={
        <TranscriptSearchBar
          query={query}
          matchIndex={matchIndex}
          matchCount={matches.length}
          onQueryChange={handleQueryChange}
          onStep={step =>
            setMatchIndex((matchIndex + step + matches.length) % matches.length)
          }
        />
      }
      data={segments}
      renderItem={renderItem}
      keyExtractor={(_, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLoad={handleLoad}
    />
  );
};

export default TranscriptViewer;
