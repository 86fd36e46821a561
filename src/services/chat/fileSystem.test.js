import {
  copyFile,
  downloadFile,
  exists,
  moveFile,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {createFileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

const download = options =>
  createFileSystem().downloadFile({
    url: 'https://ringwell.test/files/key',
    token: 'token',
    cacheKey: 'key',
    name: 'plan.pdf',
    ...options,
  });

const respondWith = statusCode =>
  downloadFile.mockReturnValue({
    jobId: 7,
    promise: Promise.resolve({statusCode}),
  });

beforeEach(() => {
  exists.mockResolvedValue(false);
  respondWith(200);
});

test('downloads with the bearer token', async () => {
  await download();

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({headers: {Authorization: 'Bearer token'}}),
  );
});

test('keeps a name with path separators inside the cache', async () => {
  expect(await download({name: '../../my plan.pdf'})).toBe(
    'file:///cache/files/key/__.._my%20plan.pdf',
  );
});

test('shortens a long name and keeps its extension', async () => {
  expect(
    await download({name: `${'a'.repeat(60)}${'b'.repeat(240)}.pdf`}),
  ).toBe(`file:///cache/files/key/${'a'.repeat(60)}.pdf`);
});

test('rejects a download that iOS interrupts as resumable', async () => {
  downloadFile.mockImplementation(({resumable}) => {
    resumable();
    return {jobId: 7, promise: new Promise(() => {})};
  });

  await expect(download()).rejects.toThrow('was interrupted');
});

test('does not cache an error response', async () => {
  respondWith(404);

  await expect(download()).rejects.toThrow('status 404');

  expect(moveFile).not.toHaveBeenCalled();
});

test('does not download a cached file again', async () => {
  exists.mockResolvedValue(true);

  await download();

  expect(downloadFile).not.toHaveBeenCalled();
});

test('stops the native job when the signal aborts', async () => {
  const controller = new AbortController();
  await download({signal: controller.signal});

  controller.abort();

  expect(stopDownload).toHaveBeenCalledWith(7);
});

test('deletes the download of one cache key', async () => {
  exists.mockResolvedValue(true);

  await createFileSystem().deleteCachedFile('key');

  expect(unlink.mock.calls).toEqual([['/cache/files/key']]);
});

test('copies a percent-encoded URI to the outbox by its path', async () => {
  await createFileSystem().saveOutboxFile(
    'client-1',
    'file:///tmp/My%20plan.pdf',
  );

  expect(copyFile).toHaveBeenCalledWith(
    '/tmp/My plan.pdf',
    '/documents/outbox/client-1',
  );
});
