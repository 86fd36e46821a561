import {moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createImagePicker} from './imagePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));

const ASSET = {
  uri: 'file:///tmp/picked.jpg',
  fileName: 'IMG_1.jpg',
  type: 'image/jpeg',
  fileSize: 400000,
  width: 1536,
  height: 2048,
};

const pickAssets = (...assetOverrides) => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: assetOverrides.map(overrides => ({...ASSET, ...overrides})),
  });
  return createImagePicker().pickImages({selectionLimit: 10});
};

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

test.each([
  ['android', 'IMG_1.HEIC', 'image/heic', 'IMG_1.jpg', 'image/jpeg'],
  ['android', 'wave.gif', 'image/gif', 'wave.jpg', 'image/jpeg'],
  ['android', 'chart.png', 'image/png', 'chart.png', 'image/png'],
  ['ios', 'A1.jpg', 'image/jpg', 'A1.jpg', 'image/jpeg'],
  ['ios', 'A2.gif', 'image/gif', 'A2.gif', 'image/gif'],
])(
  'on %s reports %s (%s) in its encoded format, as %s',
  async (platform, fileName, type, name, mimeType) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(await pickAssets({fileName, type})).toMatchObject([
      {name, mimeType},
    ]);
  },
);

test('keeps the selection order when the first photo is slowest to move', async () => {
  moveFile.mockReturnValueOnce(new Promise(setImmediate));

  const files = await pickAssets({fileName: 'b.jpg'}, {fileName: 'a.jpg'});

  expect(files.map(({name}) => name)).toEqual(['b.jpg', 'a.jpg']);
});

test('moves a photo into the directory that sign-out deletes', async () => {
  const [{uri}] = await pickAssets({});

  expect(uri).toMatch(/^file:\/\/\/cache\/files\//);
});

test.each([
  ['could not be decoded', {width: -1, height: -1}],
  ['could not be downloaded from iCloud', {width: 0, height: 0}],
  ['was returned at its original size', {width: 4000, height: 3000}],
])('refuses a photo that %s', async (_, dimensions) => {
  await expect(pickAssets(dimensions)).rejects.toMatchObject({
    code: 'image_unreadable',
  });
});

test('deletes the copies of a refused selection', async () => {
  await Promise.allSettled([pickAssets({}, {uri: 'file:///tmp/b', width: 0})]);

  expect(unlink.mock.calls).toEqual([['/tmp/picked.jpg'], ['/tmp/b']]);
});
