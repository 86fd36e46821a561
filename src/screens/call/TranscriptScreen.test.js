import {act, screen} from '@testing-library/react-native';
import {
  createCallTestContext,
  createNetworkError,
  flushPromises,
  MEI,
} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import TranscriptScreen from './TranscriptScreen';

jest.useFakeTimers();

const RECORD = {
  id: 'call-1',
  remote: MEI,
  startedAt: '2026-03-02T09:00:00Z',
  durationSec: 42,
};

test('names the caller when the transcript fails to load', async () => {
  const getTranscript = () => Promise.reject(createNetworkError());
  const context = createCallTestContext({api: {transcripts: {getTranscript}}});
  context.stores.callHistory.setState({records: [RECORD]});

  renderWithContext(
    <TranscriptScreen route={{params: {callId: RECORD.id}}} />,
    context,
  );
  await act(flushPromises);

  expect(screen.getByText('Couldn’t load the transcript')).toBeOnTheScreen();
  expect(screen.getByText(MEI.name)).toBeOnTheScreen();
});
