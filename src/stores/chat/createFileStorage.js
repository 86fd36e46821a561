/**
 * Keeps unsent files where the system does not purge them. A StoredFile is a
 * LocalFile with the `id` of its copy.
 */
export const createFileStorage = ({services: {fileSystem, errorReporter}}) => {
  /** The cached `uri` of a StoredFile is invalid after an update of the app. */
  const locateFile = async file => ({
    ...file,
    uri: await fileSystem.getOutboxFileUri(file.id),
  });

  const deleteStoredFiles = files =>
    Promise.all(files.map(({id}) => fileSystem.deleteOutboxFile(id))).catch(
      errorReporter.reportError,
    );

  /** Copies each file under the id from `createFileId(file)`. A failure leaves no copy. */
  const storeFiles = async (localFiles, createFileId) => {
    const files = localFiles.map(file => ({...file, id: createFileId(file)}));
    try {
      for (const {id, uri} of files) {
        await fileSystem.saveOutboxFile(id, uri);
      }
    } catch (error) {
      await deleteStoredFiles(files);
      throw error;
    }
    return Promise.all(files.map(locateFile));
  };

  /** Deletes what a picker or the recorder returned. */
  const deleteTemporaryFiles = files =>
    Promise.all(files.map(({uri}) => fileSystem.deleteFile(uri))).catch(
      errorReporter.reportError,
    );

  return {storeFiles, locateFile, deleteStoredFiles, deleteTemporaryFiles};
};
