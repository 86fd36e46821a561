import {createAudioPlayer} from './audioPlayer';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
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

test('stops a sound only after its start has finished', async () => {
  const events = [];
  mockSound.startPlayer.mockImplementationOnce(async () => {
    await new Promise(setImmediate);
    events.push('started');
  });
  mockSound.stopPlayer.mockImplementationOnce(() => events.push('stopped'));
  const player = createAudioPlayer();

  await Promise.all([player.play('file:///voice.m4a', {}), player.stop()]);

  expect(events).toEqual(['started', 'stopped']);
});

test('plays the next sound after one fails to start', async () => {
  mockSound.startPlayer.mockRejectedValueOnce(new Error('Playback error'));
  const player = createAudioPlayer();

  await Promise.allSettled([
    player.play('file:///corrupt.m4a', {}),
    player.play('file:///voice.m4a', {}),
  ]);

  expect(mockSound.startPlayer).toHaveBeenLastCalledWith('file:///voice.m4a');
});
