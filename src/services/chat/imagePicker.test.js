import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createImagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));

test('asks for re-encoded photos with a 2048 px long edge', async () => {
  await createImagePicker().pickImages({selectionLimit: 10});

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.8,
      selectionLimit: 10,
    }),
  );
});

test('resolves to no files when the user cancels', async () => {
  expect(await createImagePicker().pickImages({selectionLimit: 1})).toEqual([]);
});

test('rejects with the error code of the library', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(createImagePicker().takePhoto()).rejects.toThrow(
    'camera_unavailable',
  );
});
