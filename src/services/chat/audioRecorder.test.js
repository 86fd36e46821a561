import {createAudioRecorder} from './audioRecorder';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
};

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  stat: async () => ({size: 1234}),
}));
jest.mock('react-native-nitro-sound', () => ({
  AudioEncoderAndroidType: {AAC: 3},
  OutputFormatAndroidType: {MPEG_4: 2},
  createSound: () => mockSound,
}));

test.each([
  [0, 1],
  [-25, 0.5],
  [-160, 0],
])('reports %i dB as the level %d', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await createAudioRecorder().start({onProgress});

  mockSound.addRecordBackListener.mock.lastCall[0]({
    currentPosition: 500,
    currentMetering,
  });

  expect(onProgress).toHaveBeenCalledWith({durationMs: 500, level});
});

test('returns the file that it recorded to', async () => {
  const recorder = createAudioRecorder();
  await recorder.start({onProgress: jest.fn()});
  const [path] = mockSound.startRecorder.mock.lastCall;

  expect(await recorder.stop()).toMatchObject({
    uri: `file://${path}`,
    sizeBytes: 1234,
  });
});

describe('when the native recorder fails to stop', () => {
  const recordAndStop = async durationMs => {
    const recorder = createAudioRecorder();
    await recorder.start({onProgress: jest.fn()});
    const [reportProgress] = mockSound.addRecordBackListener.mock.lastCall;
    reportProgress({currentPosition: durationMs});
    mockSound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
    return recorder.stop();
  };

  test('returns the file of a tap, for the caller to discard', async () => {
    await expect(recordAndStop(100)).resolves.toHaveProperty('uri');
  });

  test('rejects for a real recording', async () => {
    await expect(recordAndStop(5000)).rejects.toThrow('stop failed');
  });
});
