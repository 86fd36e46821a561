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

const renderImage = async ({width, isZoomable}) => {
  const {context} = await createTestPhone();
  renderWithContext(
    <AttachmentImage
      attachment={{uri: 'file:///photo.jpg', width, height: 1000}}
      isZoomable={isZoomable}
    />,
    context,
  );
  return screen.UNSAFE_getByType(Image).props;
};

test('decodes a zoomable photo at full size', async () => {
  const imageProps = await renderImage({width: 2048, isZoomable: true});

  expect(imageProps.allowDownscaling).toBe(false);
});

test('downscales a zoomable photo that is larger than the app sends', async () => {
  const imageProps = await renderImage({width: 2049, isZoomable: true});

  expect(imageProps.allowDownscaling).toBe(true);
});

test('downscales a thumbnail', async () => {
  const imageProps = await renderImage({width: 2048, isZoomable: false});

  expect(imageProps.allowDownscaling).toBe(true);
});
