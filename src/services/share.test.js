import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {share} from './share';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

test('opens the share sheet on the written file', async () => {
  await share.shareTextFile({
    name: 'Dana Reed.vcf',
    mimeType: 'text/vcard',
    content: 'BEGIN:VCARD',
  });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///cache/exports/Dana%20Reed.vcf',
      type: 'text/vcard',
    }),
  );
});

test('keeps a name with path separators inside the export directory', async () => {
  await share.shareTextFile({
    name: '../a/b.txt',
    mimeType: 'text/plain',
    content: 'text',
  });

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/exports/__a_b.txt',
    'text',
    'utf8',
  );
});
