import RNCallKeep from 'react-native-callkeep';
import {createDialRequests, LAUNCH_REQUEST_TIMEOUT_MS} from './dialRequests';

jest.mock('react-native-callkeep', () => ({
  addEventListener: jest.fn(),
  clearInitialEvents: jest.fn(),
  getInitialEvents: jest.fn(async () => []),
}));
jest.useFakeTimers();

const LAUNCH_EVENTS = [
  {name: 'RNCallKeepProviderReset'},
  {
    name: 'RNCallKeepDidReceiveStartCallAction',
    data: {handle: '+15551230000', video: false},
  },
];

const subscribeAfterLaunch = async delayMs => {
  RNCallKeep.getInitialEvents.mockResolvedValueOnce(LAUNCH_EVENTS);
  const dialRequests = createDialRequests();
  const onDial = jest.fn();
  jest.advanceTimersByTime(delayMs);
  dialRequests.subscribe(onDial);
  await jest.advanceTimersByTimeAsync(0);
  return onDial;
};

test('reports the press that launched the app', async () => {
  const onDial = await subscribeAfterLaunch(LAUNCH_REQUEST_TIMEOUT_MS);

  expect(onDial.mock.calls).toEqual([
    [{handle: '+15551230000', hasVideo: false}],
  ]);
});

test('drops the press that launched the app when sign-in comes later', async () => {
  const onDial = await subscribeAfterLaunch(LAUNCH_REQUEST_TIMEOUT_MS + 1);

  expect(onDial).not.toHaveBeenCalled();
});

test('clears the queued press, so the next user does not dial it', async () => {
  await subscribeAfterLaunch(0);

  expect(RNCallKeep.clearInitialEvents).toHaveBeenCalledTimes(1);
});

test('ignores the echo of a call that the app started', () => {
  const onDial = jest.fn();
  createDialRequests().subscribe(onDial);
  const [, handleStartAction] = RNCallKeep.addEventListener.mock.lastCall;

  handleStartAction({callUUID: 'call-1', handle: '+15551230000'});

  expect(onDial).not.toHaveBeenCalled();
});
