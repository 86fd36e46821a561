import {viewDocument} from '@react-native-documents/viewer';
import {createFileViewer} from './fileViewer';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  viewDocument: jest.fn(),
}));

const FILE = {
  uri: 'file:///cache/plan.pdf',
  name: 'plan.pdf',
  mimeType: 'application/pdf',
};

test('opens a file under its name', async () => {
  await createFileViewer().openFile(FILE);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: FILE.uri,
    mimeType: FILE.mimeType,
    headerTitle: 'plan.pdf',
  });
});

test('resolves to false when no app opens the type', async () => {
  viewDocument.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  expect(await createFileViewer().openFile(FILE)).toBe(false);
});
