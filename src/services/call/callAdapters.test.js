import {NativeModules} from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import {createAudioRouting} from './audioRouting';
import {lockScreen} from './lockScreen';
import {createRingtonePlayer} from './ringtonePlayer';
import {createWebRtc} from './webRtc';

jest.mock('react-native-callkeep', () => ({
  getAudioRoutes: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-incall-manager', () => ({
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  startProximitySensor: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({}));

describe('audio routing', () => {
  test('lists a Bluetooth device under the name that selects it', async () => {
    RNCallKeep.getAudioRoutes.mockResolvedValue([
      {name: 'Ben’s earbuds', type: 'Bluetooth'},
    ]);

    await expect(createAudioRouting().listRoutes()).resolves.toEqual([
      {id: 'Ben’s earbuds', type: 'bluetooth'},
    ]);
  });

  test.each([
    ['Receiver', 'earpiece'],
    ['SPEAKER', 'speaker'],
    ['BluetoothHFP', 'bluetooth'],
  ])('reports the output %s as %s', (output, expectedType) => {
    const listener = jest.fn();
    createAudioRouting().subscribe(listener);

    RNCallKeep.addEventListener.mock.lastCall[1]({output});

    expect(listener).toHaveBeenCalledWith(expectedType);
  });

  test('starts the proximity sensor once', () => {
    const audioRouting = createAudioRouting();

    audioRouting.setProximityEnabled(true);
    audioRouting.setProximityEnabled(true);

    expect(InCallManager.startProximitySensor).toHaveBeenCalledTimes(1);
  });
});

test('plays the default ringtone for an id that this build lacks', () => {
  createRingtonePlayer().play('theremin');

  expect(InCallManager.startRingtone.mock.lastCall[0]).toBe('ringtone_marimba');
});

test('releases the native capturer of a closed stream', () => {
  const stream = {release: jest.fn()};

  createWebRtc().closeStream(stream);

  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('reads the lock state from the native module', async () => {
  NativeModules.LockScreen = {isLocked: async () => true};

  await expect(lockScreen.isLocked()).resolves.toBe(true);
});
