import {sanitizeFileName} from '../utils/sanitizeFileName';

const FILE_SCHEME = 'file://';
const EXTENSION_PATTERN = /\.\w{1,10}$/;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_BASE_NAME_CODE_POINTS = 60;

/** react-native-fs takes paths, and does not decode percent-escapes. */
export const toFilePath = uri =>
  uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;

export const toFileUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const removeExtension = name => name.replace(EXTENSION_PATTERN, '');

/** Makes `name` a single path segment. Truncation keeps the extension. */
export const toSafeFileName = name => {
  const safeName = sanitizeFileName(name);
  const baseName = removeExtension(safeName);
  return (
    Array.from(baseName).slice(0, MAX_BASE_NAME_CODE_POINTS).join('') +
    safeName.slice(baseName.length)
  );
};
