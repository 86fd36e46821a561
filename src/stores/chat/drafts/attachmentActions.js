import difference from 'lodash/difference';
import {createId} from '../../../utils/createId';
import {createFileStorage} from '../createFileStorage';

/** Keeps the extension, from which a native player can take the format. */
const createFileId = ({name}) => createId() + (/\.\w+$/.exec(name)?.[0] ?? '');

const listFiles = ({images, recording}) =>
  recording ? [...images, recording.file] : images;

/**
 * The photos and the recording of a draft. A stored file is deleted only after
 * the cached draft has stopped naming it.
 */
export const createAttachmentActions = (context, store, table) => {
  const {getDraft, updateDraft} = table;
  const {storeFiles, deleteStoredFiles, deleteTemporaryFiles} =
    createFileStorage(context);

  const importFiles = async localFiles => {
    const files = await storeFiles(localFiles, createFileId);
    deleteTemporaryFiles(localFiles);
    return files;
  };

  /** Queues `files` as the reply that the draft had started, if any. */
  const queueFiles = async (id, files, content) => {
    await context.stores.outbox
      .getState()
      .sendFiles(id, files, content, getDraft(id).replyTo);
    updateDraft(id, {replyTo: null});
  };

  const removeImages = async (id, images) => {
    await updateDraft(id, {images: difference(getDraft(id).images, images)});
    await deleteStoredFiles(images);
  };

  const discardRecording = async id => {
    const {file} = getDraft(id).recording;
    context.stores.playback.getState().stopPlayback();
    await updateDraft(id, {recording: null});
    await deleteStoredFiles([file]);
  };

  return {
    removeImages,
    discardRecording,

    addImages: async (id, localFiles) => {
      const images = await importFiles(localFiles);
      await updateDraft(id, {images: [...getDraft(id).images, ...images]});
    },

    saveRecording: async (id, recording) => {
      const [file] = await importFiles([recording.file]);
      await updateDraft(id, {recording: {...recording, file}});
    },

    submitImages: async id => {
      const {images} = getDraft(id);
      await queueFiles(id, images, {kind: 'image'});
      await removeImages(id, images);
    },

    submitRecording: async id => {
      const {file, ...audio} = getDraft(id).recording;
      await queueFiles(id, [file], {kind: 'audio', ...audio});
      await discardRecording(id);
    },

    /** A picked file is queued at once, without entering the draft. */
    submitFile: async (id, localFile) => {
      await queueFiles(id, [localFile], {kind: 'file'});
      await deleteTemporaryFiles([localFile]);
    },

    /** Without `keepOutbox` the outbox deletes the directory of all stored files. */
    eraseFiles: async ({keepOutbox}) => {
      if (keepOutbox) {
        const drafts = Object.values(store.getState().draftsById);
        await deleteStoredFiles(drafts.flatMap(listFiles));
      }
    },
  };
};
