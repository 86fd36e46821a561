import {createTestPhone} from './testing/createTestPhone';

jest.useFakeTimers();

const createSound = id => ({id, getUri: async () => `file:///${id}.m4a`});

const createPlayback = async () => {
  const {stores, context} = await createTestPhone();
  return {
    getPlayback: stores.playback.getState,
    audioPlayer: context.services.audioPlayer,
  };
};

test('pauses the sound that is playing', async () => {
  const {getPlayback} = await createPlayback();
  await getPlayback().togglePlayback(createSound('a'));

  await getPlayback().togglePlayback(createSound('a'));

  expect(getPlayback().status).toBe('paused');
});

test('stops one sound to play another', async () => {
  const {getPlayback, audioPlayer} = await createPlayback();
  await getPlayback().togglePlayback(createSound('a'));

  await getPlayback().togglePlayback(createSound('b'));

  expect(audioPlayer.stop).toHaveBeenCalledTimes(1);
  expect(getPlayback()).toMatchObject({activeId: 'b', status: 'playing'});
});

test('does not play a sound that was stopped while it downloaded', async () => {
  const {getPlayback, audioPlayer} = await createPlayback();
  const starting = getPlayback().togglePlayback(createSound('a'));

  getPlayback().stopPlayback();
  await starting;

  expect(audioPlayer.play).not.toHaveBeenCalled();
});

test('returns to idle when the download fails', async () => {
  const {getPlayback} = await createPlayback();
  const getUri = () => Promise.reject(new Error('download failed'));

  await expect(getPlayback().togglePlayback({id: 'a', getUri})).rejects.toThrow(
    'download failed',
  );

  expect(getPlayback().status).toBe('idle');
});
