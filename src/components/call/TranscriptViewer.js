import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useSession} from '../../hooks/useRuntime';
import {searchSegments} from '../../utils/call/transcriptText';
import TranscriptRow from './TranscriptRow';
import TranscriptSearchBar from './TranscriptSearchBar';

// Keeps the end of the previous line visible above the target.
const SCROLL_OFFSET = -48;

/**
 * A search bar above header and the lines of a transcript. It opens at the line spoken at
 * startMs. The bar is outside the list, where recycling would drop the focus of its field.
 */
const TranscriptViewer = ({header, segments, startMs}) => {
  const userId = useSession(state => state.user?.id);
  const listRef = useRef(null);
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

  const scrollToSegment = (index, animated) =>
    listRef.current.scrollToIndex({index, animated, viewOffset: SCROLL_OFFSET});

  useEffect(() => {
    if (currentMatch) {
      scrollToSegment(currentMatch.segmentIndex, true);
    }
  }, [currentMatch]);

  const handleLoad = () => {
    if (openingIndex >= 0) {
      scrollToSegment(openingIndex, false);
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
        currentMatch?.segmentIndex === index ? currentMatch.rangeIndex : -1
      }
    />
  );

  return (
    <View className="flex-1">
      <TranscriptSearchBar
        query={query}
        matchIndex={matchIndex}
        matchCount={matches.length}
        onQueryChange={handleQueryChange}
        onStep={step =>
          setMatchIndex((matchIndex + step + matches.length) % matches.length)
        }
      />
      <FlashList
        ref={listRef}
        data={segments}
        renderItem={renderItem}
        keyExtractor={(_, index) => String(index)}
        ListHeaderComponent={<View className="pb-2">{header}</View>}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onLoad={handleLoad}
      />
    </View>
  );
};

export default TranscriptViewer;
