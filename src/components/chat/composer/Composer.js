import clsx from 'clsx';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useComposer} from '../../../hooks/chat/useComposer';
import {useStore} from '../../../hooks/useRuntime';
import {insertMention} from '../../../utils/chat/mentions';
import IconButton from '../../IconButton';
import Input from '../../Input';
import Typography from '../../Typography';
import AttachButton from './AttachButton';
import DraftContext from './DraftContext';
import ImageTray from './ImageTray';
import MentionSuggestions from './MentionSuggestions';
import RecordButton from './RecordButton';
import RecordingIndicator from './RecordingIndicator';
import RecordingPreview from './RecordingPreview';
import SmsModeSwitch from './SmsModeSwitch';
import TextingNotice from './TextingNotice';

const getInputLabel = ({isComment, isText}) => {
  if (isComment) {
    return 'Internal comment';
  }
  return isText ? 'Text message' : 'Message';
};

const LengthCounter = ({counter}) =>
  counter && (
    <Typography
      variant="caption"
      color={counter.isOverLimit ? 'danger' : 'text-secondary'}
      isTabular
      className="-mt-1 px-[68px] pb-1 text-right">
      {counter.label}
    </Typography>
  );

const Composer = ({conversation}) => {
  const {id, type} = conversation;
  const composer = useComposer(conversation);
  const {draft, text, rules, pickers, hasImages} = composer;
  const isRecording = useStore(
    'recording',
    state => state.conversationId === id,
  );
  const inputRef = useRef(null);
  const [cursorIndex, setCursorIndex] = useState(Infinity);
  const subjectId = draft.edit?.messageId ?? draft.replyTo?.id;
  const showsRecordButton =
    isRecording || (rules.canRecord && !text && !hasImages && !draft.edit);

  useEffect(() => {
    if (subjectId) {
      inputRef.current?.focus();
    }
  }, [subjectId]);

  const handleMention = name => {
    composer.changeText(insertMention(text, cursorIndex, name));
    setCursorIndex(Infinity);
    inputRef.current.focus();
  };

  if (draft.recording && !draft.edit) {
    return (
      <View className="border-t border-border">
        <DraftContext conversationId={id} draft={draft} />
        <RecordingPreview conversationId={id} recording={draft.recording} />
      </View>
    );
  }
  return (
    <View className="shrink border-t border-border pt-1">
      {/* With large text or a keyboard this part scrolls, so that Send stays on screen. */}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        className="grow-0">
        {rules.canMention && (
          <MentionSuggestions
            text={text}
            cursorIndex={cursorIndex}
            candidates={composer.mentionCandidates}
            onSelect={handleMention}
          />
        )}
        {rules.isText && (
          <TextingNotice conversation={conversation} rules={rules} />
        )}
        <DraftContext conversationId={id} draft={draft} />
        {hasImages && (
          <ImageTray images={draft.images} onRemove={composer.removeImage} />
        )}
        {type === 'sms_group' && !draft.edit && (
          <SmsModeSwitch
            isComment={rules.isComment}
            onChange={composer.setCommentMode}
          />
        )}
      </ScrollView>
      <View className="flex-row items-end gap-1.5 px-2.5 pb-2 pt-1">
        <View className="flex-1 flex-row items-end gap-1.5">
          {!draft.edit && <AttachButton rules={rules} pickers={pickers} />}
          <Input
            ref={inputRef}
            multiline
            aria-label={getInputLabel(rules)}
            placeholder={
              rules.isComment ? 'Team-only comment' : getInputLabel(rules)
            }
            value={text}
            onChangeText={composer.changeText}
            onSelectionChange={({nativeEvent}) =>
              setCursorIndex(nativeEvent.selection.end)
            }
            className={clsx(
              'max-h-32 min-h-11 flex-1 rounded-[22px] px-3.5 py-[11px] text-body',
              rules.isComment ? 'bg-warning-soft' : 'bg-control-background',
            )}
          />
          {isRecording && <RecordingIndicator />}
        </View>
        {showsRecordButton ? (
          <RecordButton conversationId={id} isRecording={isRecording} />
        ) : (
          <IconButton
            variant={rules.isComment ? 'comment' : 'primary'}
            icon={draft.edit ? 'checkmark' : 'arrow-up'}
            label={draft.edit ? 'Save edit' : 'Send'}
            disabled={!composer.canSubmit}
            onPress={() => composer.submitDraft()}
          />
        )}
      </View>
      <LengthCounter counter={composer.counter} />
    </View>
  );
};

export default Composer;
