import {sanitizeFileName} from '../../utils/sanitizeFileName';

const FILE_SCHEME = 'file://';
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_CODE_POINTS = 60;

/** react-native-fs takes paths, and does not decode percent-escapes. */
export const toFilePath = uri =>
  uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;

export const toFileUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** Makes `name` a single path segment. Truncation keeps the extension. */
export const toSafeFileName = name =>
  Array.from(sanitizeFileName(name)).slice(-MAX_FILE_NAME_CODE_POINTS).join('');
