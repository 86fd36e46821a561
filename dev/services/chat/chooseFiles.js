/** Opens the browser's file dialog. Resolves to [] when it is cancelled. */
export const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...attributes,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

export const toLocalFile = (blob, name = blob.name) => ({
  uri: URL.createObjectURL(blob),
  name,
  mimeType: blob.type || 'application/octet-stream',
  sizeBytes: blob.size,
});
