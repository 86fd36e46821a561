import {
  createCallTestContext,
  flushPromises,
} from './testing/createCallTestContext';

const SPEAKER_ROUTE = {id: 'Speaker', type: 'speaker'};

jest.useFakeTimers();

test('moves the audio to the speaker when video starts', async () => {
  const {services, receiveCall} = createCallTestContext();
  receiveCall({state: 'active'});

  receiveCall({version: 2, state: 'active', isVideo: true});
  await flushPromises();

  expect(services.audioRouting.selectRoute).toHaveBeenCalledWith(
    'call-1',
    SPEAKER_ROUTE,
  );
});

test('selects the speaker again when a video call connects on the earpiece', async () => {
  const {services, receiveCall} = createCallTestContext();
  receiveCall({direction: 'out', isVideo: true});
  await flushPromises();
  services.audioRouting.selectRoute.mockClear();

  receiveCall({version: 2, direction: 'out', state: 'active', isVideo: true});
  await flushPromises();

  expect(services.audioRouting.selectRoute).toHaveBeenCalledWith(
    'call-1',
    SPEAKER_ROUTE,
  );
});
