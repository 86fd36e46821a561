import {useCallback, useRef, useState} from 'react';

const EDGE_DISTANCE = 40;
const FAR_DISTANCE = 400;

/**
 * Keeps a FlashList at its end while the user has not scrolled away, through
 * new rows, rows that grow and the keyboard. The list's own autoscroll misses
 * size changes that follow a layout by less than 100 ms.
 */
export const useFeedScroll = ({startsAtEnd, hasNewer}) => {
  const listRef = useRef(null);
  const isFollowingRef = useRef(startsAtEnd);
  const lastScrollRef = useRef({offset: 0, viewportHeight: Infinity});
  const viewportHeightRef = useRef(0);
  const [isAtStart, setIsAtStart] = useState(false);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const followEnd = useCallback(() => {
    isFollowingRef.current = true;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});
  }, []);

  const onScroll = useCallback(
    ({nativeEvent: {contentSize, contentOffset, layoutMeasurement}}) => {
      const endDistance =
        contentSize.height - contentOffset.y - layoutMeasurement.height;
      // A viewport that grows, as when the composer empties, also lowers the offset.
      const isScrolledUp =
        contentOffset.y < lastScrollRef.current.offset &&
        layoutMeasurement.height <= lastScrollRef.current.viewportHeight;
      if (endDistance < EDGE_DISTANCE) {
        isFollowingRef.current = !hasNewer;
      } else if (isScrolledUp) {
        isFollowingRef.current = false;
      }
      lastScrollRef.current = {
        offset: contentOffset.y,
        viewportHeight: layoutMeasurement.height,
      };
      setIsAtStart(contentOffset.y < EDGE_DISTANCE);
      setIsFarFromEnd(endDistance > FAR_DISTANCE && !isFollowingRef.current);
    },
    [hasNewer],
  );

  const onContentSizeChange = useCallback(
    (width, height) => {
      const isAllVisible =
        height > 0 && height < viewportHeightRef.current + EDGE_DISTANCE;
      if (isFollowingRef.current || (isAllVisible && !hasNewer)) {
        followEnd();
      }
    },
    [followEnd, hasNewer],
  );

  const onLayout = useCallback(
    ({nativeEvent}) => {
      viewportHeightRef.current = nativeEvent.layout.height;
      if (isFollowingRef.current) {
        followEnd();
      }
    },
    [followEnd],
  );

  return {
    isAtStart,
    isFarFromEnd,
    followEnd,
    onLayout,
    listProps: {ref: listRef, onScroll, onContentSizeChange},
  };
};
