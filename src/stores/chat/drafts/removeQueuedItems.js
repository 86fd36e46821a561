/**
 * A send writes the outbox before it clears the draft, so that a kill between
 * the two loses nothing. This completes such a send at the next launch.
 */
export const removeQueuedItems = async ({stores}, store, {updateDraft}) => {
  const queuedIds = await stores.outbox.getState().listCachedDraftItemIds();
  const isQueued = itemId => queuedIds.includes(itemId);
  const {draftsById, removeImages, discardRecording} = store.getState();

  for (const [id, {textId, images, recording}] of Object.entries(draftsById)) {
    const queuedImages = images.filter(image => isQueued(image.id));
    if (isQueued(textId)) {
      await updateDraft(id, {text: '', textId: null, replyTo: null});
    }
    if (queuedImages.length > 0) {
      await removeImages(id, queuedImages);
    }
    if (isQueued(recording?.file.id)) {
      await discardRecording(id);
    }
  }
};
