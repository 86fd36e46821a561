import {createAudioPlayer} from './audioPlayer';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  startPlayer: jest.fn(),
};

jest.mock('react-native-nitro-sound', () => ({createSound: () => mockSound}));

const startPlayback = async () => {
  const listeners = {onProgress: jest.fn(), onEnd: jest.fn()};
  await createAudioPlayer().play('file:///voice.m4a', listeners);
  return listeners;
};

test('reports the position in milliseconds', async () => {
  const {onProgress} = await startPlayback();

  mockSound.addPlayBackListener.mock.lastCall[0]({
    currentPosition: 700,
    duration: 18000,
  });

  expect(onProgress).toHaveBeenCalledWith({positionMs: 700, durationMs: 18000});
});

test('reports the end of the sound', async () => {
  const {onEnd} = await startPlayback();

  mockSound.addPlaybackEndListener.mock.lastCall[0]({});

  expect(onEnd).toHaveBeenCalled();
});
