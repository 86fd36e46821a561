import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {createTestPhone} from '../../stores/chat/testing/createTestPhone';
import {renderWithContext} from '../../testing/renderWithContext';
import AttachmentImage from './AttachmentImage';

jest.useFakeTimers();
jest.mock('expo-image', () => ({Image: () => null}));

test('keeps an image that loaded after a reconnect when the connection drops again', async () => {
  const {context} = await createTestPhone();
  const setStatus = status =>
    act(() => context.stores.connection.setState({status}));
  setStatus('offline');
  renderWithContext(<AttachmentImage attachment={{uri: 'photo'}} />, context);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  setStatus('online');
  fireEvent(screen.UNSAFE_getByType(Image), 'load');

  setStatus('offline');

  expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
});
