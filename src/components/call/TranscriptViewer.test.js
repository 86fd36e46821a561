import {fireEvent, screen} from '@testing-library/react-native';
import {renderWithContext} from '../../testing/renderWithContext';
import TranscriptViewer from './TranscriptViewer';

const mockScrollToIndex = jest.fn();

jest.mock('./StickyBarList', () => ({ref, bar}) => {
  ref.current = {scrollToIndex: mockScrollToIndex};
  return bar;
});

const SEGMENTS = [
  {startMs: 0, text: 'Hello'},
  {startMs: 4000, text: 'About the invoice'},
];

const searchTranscript = query => {
  renderWithContext(<TranscriptViewer segments={SEGMENTS} />);
  fireEvent.changeText(screen.getByLabelText('Search this call'), query);
  fireEvent(screen.root, 'load');
};

test('scrolls to the first match once the list has loaded', () => {
  searchTranscript('invoice');

  expect(mockScrollToIndex).toHaveBeenCalledWith({index: 1, animated: true});
});

test('keeps its scroll position when a speaker is renamed', () => {
  searchTranscript('invoice');
  mockScrollToIndex.mockClear();

  screen.rerender(
    <TranscriptViewer
      segments={SEGMENTS.map(segment => ({...segment, speakerName: 'Dana'}))}
    />,
  );

  expect(mockScrollToIndex).not.toHaveBeenCalled();
});
