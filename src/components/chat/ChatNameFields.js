import {View} from 'react-native';
import {
  MAX_CHAT_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
} from '../../utils/chat/limits';
import TextField from '../TextField';

/** The name of a group, or the name and description of a channel. */
const ChatNameFields = ({isChannel, values, nameError, onChange, onSubmit}) => (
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
      onSubmitEditing={() => onSubmit()}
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
);

export default ChatNameFields;
