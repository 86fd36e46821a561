import {selectDraft} from '../../stores/chat/drafts/draftTable';
import {describeLength, getComposerRules} from '../../utils/chat/composerRules';
import {findMentionedUserIds} from '../../utils/chat/mentions';
import {showErrorToast} from '../../utils/showToast';
import {useAsyncAction} from '../useAsyncAction';
import {useSession, useStore, useStores} from '../useRuntime';
import {useAttachmentPickers} from './useAttachmentPickers';
import {useMentionCandidates} from './useMentionCandidates';

const NO_CAPABILITIES = {sms: false, mms: false};

/** The draft of a conversation, what may be done with it, and the actions on it. */
export const useComposer = conversation => {
  const {id} = conversation;
  const {drafts, typing} = useStores();
  const draft = useStore('drafts', selectDraft(id));
  const capabilities = useSession(
    state => state.user?.capabilities ?? NO_CAPABILITIES,
  );
  const pickers = useAttachmentPickers(id, draft.images.length);
  const mentionCandidates = useMentionCandidates(conversation);
  const {text, isComment} = draft.edit ?? draft;
  const rules = getComposerRules(conversation, isComment, capabilities);
  const counter = describeLength(text, rules);
  const hasImages = draft.images.length > 0 && !draft.edit;

  const submitText = () =>
    drafts
      .getState()
      .submitDraft(
        id,
        rules.canMention ? findMentionedUserIds(text, mentionCandidates) : [],
      );

  const {runAction: submitWithPendingState, isPending} = useAsyncAction(
    async () => {
      if (hasImages) {
        await drafts.getState().submitImages(id);
      }
      await submitText();
    },
    {failureText: 'Couldn’t send your message.'},
  );

  const changeText = newText => {
    drafts.getState().setText(id, newText);
    if (newText && !draft.edit) {
      typing.getState().reportTyping(id);
    }
  };

  const setCommentMode = isOn => {
    if (isOn && hasImages) {
      showErrorToast({code: 'comment_attachment_not_allowed'});
    } else {
      drafts.getState().setCommentMode(id, isOn);
    }
  };

  // Replying to a comment switches the mode while photos may be waiting.
  const isRefused = Boolean(
    rules.restriction ||
    counter?.isOverLimit ||
    (hasImages && rules.attachmentRestriction),
  );

  return {
    draft,
    text,
    rules,
    counter,
    pickers,
    hasImages,
    mentionCandidates,
    canSubmit: (hasImages || text.trim() !== '') && !isRefused && !isPending,
    // A new text is queued synchronously, so it needs no pending state.
    submitDraft: hasImages || draft.edit ? submitWithPendingState : submitText,
    changeText,
    setCommentMode,
    removeImage: image => drafts.getState().removeImages(id, [image]),
  };
};
