import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {createFilePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {allFiles: '*/*'},
  keepLocalCopy: jest.fn(async () => [
    {status: 'success', localUri: 'file:///cache/plan.pdf'},
  ]),
  pick: jest.fn(async () => [
    {
      uri: 'content://drive/1',
      name: 'plan.pdf',
      type: 'application/pdf',
      size: 2000,
    },
  ]),
}));
jest.mock('../fileCache', () => ({
  moveIntoCache: async uri => uri.replace('/cache/', '/cache/files/'),
}));

test('returns a copy of a cloud file in the file cache', async () => {
  expect(await createFilePicker().pickFile()).toEqual({
    uri: 'file:///cache/files/plan.pdf',
    name: 'plan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2000,
  });
});

test('does not copy a file that exceeds maxSizeBytes', async () => {
  await createFilePicker().pickFile({maxSizeBytes: 1999});

  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await createFilePicker().pickFile()).toBeNull();
});

test('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'error', copyError: 'offline'},
  ]);

  await expect(createFilePicker().pickFile()).rejects.toThrow('offline');
});
