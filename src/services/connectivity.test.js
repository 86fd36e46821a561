import NetInfo from '@react-native-community/netinfo';
import {connectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const reportStates = states => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return listener;
};

const WIFI = {type: 'wifi', isConnected: true};

test('reports a move from Wi-Fi to cellular', () => {
  expect(
    reportStates([WIFI, {type: 'cellular', isConnected: true}]),
  ).toHaveBeenCalledTimes(2);
});

test('ignores a change within one network', () => {
  expect(
    reportStates([WIFI, {...WIFI, isInternetReachable: true}]),
  ).toHaveBeenCalledTimes(1);
});

test('treats an unknown state as connected', () => {
  expect(
    reportStates([{type: 'unknown', isConnected: false}]),
  ).toHaveBeenCalledWith({isConnected: true});
});

test('reports the loss of the network', () => {
  expect(
    reportStates([WIFI, {type: 'none', isConnected: false}]),
  ).toHaveBeenLastCalledWith({isConnected: false});
});
