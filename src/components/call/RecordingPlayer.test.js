import {screen} from '@testing-library/react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import RecordingPlayer from './RecordingPlayer';

jest.useFakeTimers();

test('stops playing when it leaves the screen', () => {
  const context = createCallTestContext();
  renderWithContext(<RecordingPlayer id="greeting" />, context);

  screen.unmount();

  expect(context.stores.playback.getState().stopPlayback).toHaveBeenCalled();
});
