import {act, renderHook} from '@testing-library/react-native';
import {useFeedScroll} from './useFeedScroll';

/** A feed at the end of 1,000 pt of content, in a 400 pt viewport. */
const renderFeedAtEnd = () => {
  const {result} = renderHook(() =>
    useFeedScroll({startsAtEnd: true, hasNewer: false}),
  );
  const {ref, onScroll, onContentSizeChange} = result.current.listProps;
  const scrollToEnd = jest.fn();
  ref.current = {getNativeScrollRef: () => ({scrollToEnd})};
  const reportScroll = ({offset, viewportHeight, contentHeight}) =>
    act(() =>
      onScroll({
        nativeEvent: {
          contentOffset: {y: offset},
          layoutMeasurement: {height: viewportHeight},
          contentSize: {height: contentHeight},
        },
      }),
    );
  reportScroll({offset: 600, viewportHeight: 400, contentHeight: 1000});
  return {reportScroll, onContentSizeChange, scrollToEnd};
};

test('stops following the end after the user scrolls up', () => {
  const {reportScroll, onContentSizeChange, scrollToEnd} = renderFeedAtEnd();
  reportScroll({offset: 450, viewportHeight: 400, contentHeight: 1000});

  onContentSizeChange(390, 1100);

  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('follows a new row that arrives while the composer shrinks', () => {
  const {reportScroll, onContentSizeChange, scrollToEnd} = renderFeedAtEnd();
  reportScroll({offset: 450, viewportHeight: 550, contentHeight: 1100});

  onContentSizeChange(390, 1100);

  expect(scrollToEnd).toHaveBeenCalled();
});
