import omit from 'lodash/omit';
import {createCoalescedTask} from '../../createCoalescedTask';
import {createCacheCollection} from '../createCacheCollection';
import {createFileStorage} from '../createFileStorage';

/**
 * @typedef {object} Draft
 * @property {string} text
 * @property {?string} textId Identifies `text` from its first keystroke to its send.
 * @property {boolean} isComment
 * @property {?object} replyTo A `MessageQuote`.
 * @property {?object} edit `{messageId, text, originalText, isComment}` while a
 *   sent message is edited. The rest of the draft is kept meanwhile.
 * @property {object[]} images A StoredFile for each picked photo.
 * @property {?object} recording `{file, durationSec, waveform}`, in preview.
 */
export const EMPTY_DRAFT = {
  text: '',
  textId: null,
  isComment: false,
  replyTo: null,
  edit: null,
  images: [],
  recording: null,
};

const isEmpty = ({text, isComment, replyTo, edit, images, recording}) =>
  !text && !isComment && !replyTo && !edit && !recording && images.length === 0;

export const selectDraft = conversationId => state =>
  state.draftsById[conversationId] ?? EMPTY_DRAFT;

/** Reads and writes `store.draftsById`, and caches every change. */
export const createDraftTable = (context, store) => {
  const collection = createCacheCollection(context, {
    keyPrefix: 'draft:',
    legacyKey: 'drafts',
  });
  const {locateFile} = createFileStorage(context);

  const getDraft = id => selectDraft(id)(store.getState());

  const writeDraft = createCoalescedTask(id => {
    const draft = getDraft(id);
    return isEmpty(draft)
      ? collection.removeItem(id)
      : collection.writeItem(id, draft);
  });

  const restoreDraft = async cached => {
    const {images, recording, ...fields} = {...EMPTY_DRAFT, ...cached};
    return {
      ...fields,
      images: await Promise.all(images.map(locateFile)),
      recording: recording && {
        ...recording,
        file: await locateFile(recording.file),
      },
    };
  };

  return {
    getDraft,

    /** Resolves when the change is cached. */
    updateDraft: (id, changes) => {
      const draft = {...getDraft(id), ...changes};
      store.setState(({draftsById}) => ({
        draftsById: isEmpty(draft)
          ? omit(draftsById, id)
          : {...draftsById, [id]: draft},
      }));
      return writeDraft(id);
    },

    restoreDrafts: async () => {
      const pairs = await Promise.all(
        Object.entries(await collection.readItems()).map(
          async ([id, cached]) => [id, await restoreDraft(cached)],
        ),
      );
      store.setState({draftsById: Object.fromEntries(pairs)});
    },
  };
};
