import omit from 'lodash/omit';
import {createStore} from 'zustand/vanilla';
import {createCoalescedTask} from '../createCoalescedTask';

const CACHE_KEY = 'drafts';
// Far above what can be sent. A larger paste could make the cache value unreadable.
export const MAX_DRAFT_LENGTH = 50000;

/**
 * `edit` is `{messageId, text, originalText, isComment}` while a sent message is
 * edited; the unsent `text` waits behind it.
 */
export const EMPTY_DRAFT = {
  text: '',
  isComment: false,
  replyTo: null,
  edit: null,
};

const isEmpty = ({text, isComment, replyTo, edit}) =>
  !text && !isComment && !replyTo && !edit;

export const selectDraft = conversationId => state =>
  state.draftsById[conversationId] ?? EMPTY_DRAFT;

/** Holds each composer's state, which is written on every change. */
export const createDraftsStore = ({cache, services, stores}) =>
  createStore((set, get) => {
    const writeDrafts = createCoalescedTask(() =>
      cache
        .writeItem(CACHE_KEY, get().draftsById)
        .catch(services.errorReporter.reportError),
    );

    const getDraft = id => selectDraft(id)(get());

    const updateDraft = (id, changes) => {
      const draft = {...getDraft(id), ...changes};
      set(({draftsById}) => ({
        draftsById: isEmpty(draft)
          ? omit(draftsById, id)
          : {...draftsById, [id]: draft},
      }));
      writeDrafts();
    };

    return {
      draftsById: {},

      hydrate: async () =>
        set({draftsById: (await cache.readItem(CACHE_KEY)) ?? {}}),

      setText: (id, inputText) => {
        const text = inputText.slice(0, MAX_DRAFT_LENGTH);
        const {edit} = getDraft(id);
        updateDraft(id, edit ? {edit: {...edit, text}} : {text});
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

      /** Queues the draft, or saves the edit. A failed edit stays open. */
      submitDraft: async (id, mentionedUserIds) => {
        const {text, isComment, replyTo, edit} = getDraft(id);
        if (edit) {
          await stores.messages.getState().editMessage(edit.messageId, {
            body: edit.text.trim(),
            mentionedUserIds,
          });
          updateDraft(id, {edit: null});
        } else if (text.trim()) {
          stores.outbox
            .getState()
            .sendText(id, text.trim(), {isComment, replyTo, mentionedUserIds});
          updateDraft(id, {text: '', replyTo: null});
        }
      },

      /** Queues attachments as the reply that the draft had started, if any. */
      submitFiles: async (id, files, content) => {
        await stores.outbox
          .getState()
          .sendFiles(id, files, content, getDraft(id).replyTo);
        updateDraft(id, {replyTo: null});
      },
    };
  });
