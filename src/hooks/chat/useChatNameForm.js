import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {
  MAX_CHAT_NAME_LENGTH,
  MIN_CHANNEL_NAME_LENGTH,
} from '../../utils/chat/limits';
import {getErrorMessage} from '../../utils/errorMessages';
import {showErrorToast} from '../../utils/showToast';
import {useAsyncAction} from '../useAsyncAction';

const NAME_ERROR_CODES = ['channel_name_taken', 'title_invalid'];

/** Holds the state of ChatNameForm. `onSave` receives the trimmed values. */
export const useChatNameForm = ({isChannel, initialValues, onSave}) => {
  const [values, setValues] = useState(initialValues);
  const [nameError, setNameError] = useState(null);

  const saveValues = async () => {
    const title = values.title.trim();
    if (!isChannel) {
      await onSave({title});
    } else if (Array.from(title).length < MIN_CHANNEL_NAME_LENGTH) {
      setNameError(
        `Use ${MIN_CHANNEL_NAME_LENGTH} to ${MAX_CHAT_NAME_LENGTH} characters.`,
      );
    } else {
      await onSave({title, description: values.description.trim()});
    }
  };

  const {runAction, isPending} = useAsyncAction(saveValues, {
    onError: error =>
      NAME_ERROR_CODES.includes(error.code)
        ? setNameError(getErrorMessage(error))
        : showErrorToast(error, {failureText: 'Couldn’t save the chat.'}),
  });

  const handleChange = newValues => {
    setValues(newValues);
    setNameError(null);
  };

  return {
    values,
    nameError,
    isPending,
    hasChanges: !isEqual(values, initialValues),
    onChange: handleChange,
    onSubmit: runAction,
  };
};
