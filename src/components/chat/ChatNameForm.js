import {View} from 'react-native';
import {useChatNameForm} from '../../hooks/chat/useChatNameForm';
import {useIsOffline} from '../../hooks/useRuntime';
import {
  MAX_CHAT_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
} from '../../utils/chat/limits';
import Button from '../Button';
import DiscardChangesModal from '../DiscardChangesModal';
import TextField from '../TextField';

/** The name of a group, or the name and description of a channel, and the button that saves them. */
const ChatNameForm = ({isChannel, initialValues, submitLabel, onSave}) => {
  const isOffline = useIsOffline();
  const {values, nameError, isPending, hasChanges, onChange, onSubmit} =
    useChatNameForm({isChannel, initialValues, onSave});

  return (
    <>
      <View className="gap-4 py-3">
        <TextField
          autoFocus
          label="Name"
          hint={
            isChannel
              ? '3 to 50 characters, such as field-team'
              : 'Without a name, the group shows its members.'
          }
          error={nameError}
          value={values.title}
          maxLength={MAX_CHAT_NAME_LENGTH}
          autoCapitalize={isChannel ? 'none' : 'sentences'}
          enterKeyHint="done"
          onChangeText={title => onChange({...values, title})}
          onSubmitEditing={onSubmit}
        />
        {isChannel && (
          <TextField
            multiline
            label="Description"
            hint="Tells colleagues what this channel is for."
            value={values.description}
            maxLength={MAX_DESCRIPTION_LENGTH}
            onChangeText={description => onChange({...values, description})}
          />
        )}
      </View>
      <Button
        label={submitLabel}
        disabled={isOffline}
        isLoading={isPending}
        className="mt-2"
        onPress={onSubmit}
      />
      <DiscardChangesModal hasChanges={hasChanges && !isPending} />
    </>
  );
};

export default ChatNameForm;
