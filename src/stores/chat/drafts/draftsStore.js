import {createStore} from 'zustand/vanilla';
import {createId} from '../../../utils/createId';
import {createAttachmentActions} from './attachmentActions';
import {createDraftTable} from './draftTable';
import {removeQueuedItems} from './removeQueuedItems';

// Far above what can be sent. It bounds the cache write of each keystroke.
export const MAX_DRAFT_LENGTH = 50000;

/** Holds each composer's state. */
export const createDraftsStore = context => {
  const {stores} = context;
  const store = createStore(() => ({draftsById: {}}));
  const table = createDraftTable(context, store);
  const {getDraft, updateDraft} = table;

  store.setState({
    ...createAttachmentActions(context, store, table),

    hydrate: async () => {
      await table.restoreDrafts();
      await removeQueuedItems(context, store, table);
    },

    setText: (id, inputText) => {
      const text = inputText.slice(0, MAX_DRAFT_LENGTH);
      const {edit, textId} = getDraft(id);
      updateDraft(
        id,
        edit ? {edit: {...edit, text}} : {text, textId: textId ?? createId()},
      );
    },

    setCommentMode: (id, isComment) => updateDraft(id, {isComment}),

    /** A reply to an internal comment starts as a comment. */
    startReply: (id, replyTo) =>
      updateDraft(id, {
        replyTo,
        edit: null,
        isComment: getDraft(id).isComment || replyTo.kind === 'comment',
      }),

    cancelReply: id => updateDraft(id, {replyTo: null}),

    startEdit: (id, {id: messageId, body, kind}) =>
      updateDraft(id, {
        edit: {
          messageId,
          text: body,
          originalText: body,
          isComment: kind === 'comment',
        },
      }),

    cancelEdit: id => updateDraft(id, {edit: null}),

    /** Queues the text, or saves the edit. A failed edit stays open. */
    submitDraft: async (id, mentionedUserIds) => {
      const {text, textId, isComment, replyTo, edit} = getDraft(id);
      if (edit) {
        await stores.messages.getState().editMessage(edit.messageId, {
          body: edit.text.trim(),
          mentionedUserIds,
        });
        updateDraft(id, {edit: null});
      } else if (text.trim()) {
        stores.outbox.getState().sendText(id, text.trim(), {
          isComment,
          replyTo,
          mentionedUserIds,
          draftItemId: textId,
        });
        updateDraft(id, {text: '', textId: null, replyTo: null});
      }
    },
  });

  return store;
};
