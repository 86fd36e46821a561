import {act, screen} from '@testing-library/react-native';
import {ApiError} from '../../api/ApiError';
import {createDevicesStore} from '../../stores/account/devicesStore';
import {createTestContext} from '../../testing/createTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import DevicesScreen from './DevicesScreen';

jest.mock('../../components/call/CallBar', () => () => null);
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const TABLET = {
  id: 'session-2',
  deviceName: 'Tablet',
  isCurrent: false,
  createdAt: '2026-01-05T09:00:00Z',
};

const renderOfflineDevices = cachedSessions => {
  const context = createTestContext({isOnline: false});
  context.api.devicesApi = {
    listSessions: async () => {
      if (context.stores.connection.getState().status === 'offline') {
        throw new ApiError({code: 'network_error'});
      }
      return {sessions: [TABLET]};
    },
  };
  context.stores.devices = createDevicesStore(context);
  context.stores.devices.setState({sessions: cachedSessions});
  renderWithContext(<DevicesScreen />, context);
  return context.stores;
};

test('disables signing out a device while offline', () => {
  renderOfflineDevices([TABLET]);

  expect(screen.getByRole('button', {name: 'Sign out Tablet'})).toBeDisabled();
});

test('loads the devices when the connection returns', async () => {
  const {connection} = renderOfflineDevices(null);

  await act(async () => connection.setState({status: 'online'}));

  expect(screen.getByText('Tablet')).toBeOnTheScreen();
});
