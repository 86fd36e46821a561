import {FlashList} from '@shopify/flash-list';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList);

// Keeps the end of the previous row visible above the target of scrollToIndex.
const SCROLL_MARGIN = 32;

const getHeight = ({nativeEvent}) => nativeEvent.layout.height;

/**
 * A FlashList with header and then bar above its rows. bar scrolls with them until it reaches
 * the top. It is drawn over the list, because stickyHeaderIndices mounts a second copy, which
 * would drop the focus of a field. ref has scrollToIndex({index, animated}).
 */
const StickyBarList = ({ref, header, bar, ...listProps}) => {
  const listRef = useRef(null);
  const scrollOffset = useSharedValue(0);
  const [headerHeight, setHeaderHeight] = useState(null);
  const [barHeight, setBarHeight] = useState(null);

  const handleScroll = useAnimatedScrollHandler(
    event => {
      scrollOffset.value = event.contentOffset.y;
    },
    [scrollOffset],
  );

  const barStyle = useAnimatedStyle(
    () => ({
      opacity: headerHeight === null ? 0 : 1,
      transform: [{translateY: Math.max(0, headerHeight - scrollOffset.value)}],
    }),
    [headerHeight, scrollOffset],
  );

  useImperativeHandle(
    ref,
    () => ({
      scrollToIndex: options =>
        listRef.current.scrollToIndex({
          ...options,
          viewOffset: -(barHeight + SCROLL_MARGIN),
        }),
    }),
    [barHeight],
  );

  // Below a tall header, the keyboard would cover the bar.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollOffset.value < headerHeight) {
        listRef.current.scrollToOffset({offset: headerHeight, animated: true});
      }
    });
    return () => subscription.remove();
  }, [headerHeight, scrollOffset]);

  return (
    <View className="flex-1 overflow-hidden">
      <Animated.View style={[styles.bar, barStyle]}>
        <View
          className="bg-background"
          onLayout={event => setBarHeight(getHeight(event))}>
          {bar}
        </View>
      </Animated.View>
      {/* onLoad may scroll to a row, whose offset depends on barHeight. */}
      {barHeight !== null && (
        <AnimatedFlashList
          ref={listRef}
          ListHeaderComponent={
            <View style={{paddingBottom: barHeight}}>
              <View onLayout={event => setHeaderHeight(getHeight(event))}>
                {header}
              </View>
            </View>
          }
          scrollEventThrottle={16}
          onScroll={handleScroll}
          {...listProps}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
});

export default StickyBarList;
