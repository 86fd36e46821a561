import {sanitizeFileName} from '../../src/utils/sanitizeFileName';

/** Records each URL in openedUrls, and opens those that a browser tab can show. */
export const linking = {
  openedUrls: [],
  openUrl: async url => {
    linking.openedUrls.push(url);
    if (/^https?:/.test(url)) {
      window.open(url, '_blank', 'noopener');
    }
  },
};

// A spec refuses a permission by setting localStorage['refused:<name>'].
const checkPermission = async name =>
  localStorage.getItem(`refused:${name}`) === null;

export const permissions = {
  checkPermission,
  requestPermission: checkPermission,
  openSettings: () => linking.openUrl('app-settings:'),
};

const downloadFile = async ({uri, name}) =>
  Object.assign(document.createElement('a'), {
    href: uri,
    download: sanitizeFileName(name),
  }).click();

/** A download stands in for the share sheet. */
export const share = {
  shareFile: downloadFile,
  shareTextFile: ({name, mimeType, content}) =>
    downloadFile({
      name,
      uri: URL.createObjectURL(new Blob([content], {type: mimeType})),
    }),
  eraseExports: async () => {},
};
