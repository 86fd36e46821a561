import {useState} from 'react';
import {View} from 'react-native';
import {MAX_VALUE_COUNT} from '../../utils/contact/contactForm';
import Button from '../Button';
import IconButton from '../IconButton';

/**
 * An editable list of {key, text} entries. noun names one, such as 'Phone'.
 * renderField(entry, fieldProps, updateEntry) draws its input.
 */
const EntryList = ({
  noun,
  entries,
  errors,
  createEntry,
  renderField,
  onChange,
}) => {
  const [addedKey, setAddedKey] = useState(null);

  const handleAdd = () => {
    const entry = createEntry();
    setAddedKey(entry.key);
    onChange([...entries, entry]);
  };

  const renderEntry = (entry, index) => {
    const label = index === 0 ? noun : `${noun} ${index + 1}`;
    const updateEntry = changes =>
      onChange(
        entries.map(other =>
          other === entry ? {...entry, ...changes} : other,
        ),
      );
    const removeEntry = () =>
      entries.length > 1
        ? onChange(entries.filter(other => other !== entry))
        : updateEntry({text: ''});
    const fieldProps = {
      label,
      value: entry.text,
      error: errors[entry.key],
      autoFocus: entry.key === addedKey,
      onChangeText: text => updateEntry({text}),
      trailing: (entries.length > 1 || entry.text !== '') && (
        <IconButton
          variant="muted"
          icon="close-circle"
          size={19}
          label={`Remove ${label.toLowerCase()}`}
          onPress={removeEntry}
        />
      ),
    };
    return (
      <View key={entry.key}>{renderField(entry, fieldProps, updateEntry)}</View>
    );
  };

  return (
    <View>
      <View className="gap-3">{entries.map(renderEntry)}</View>
      {entries.length < MAX_VALUE_COUNT && (
        <Button
          variant="link"
          textVariant="secondary"
          icon="add"
          label={`Add ${noun.toLowerCase()}`}
          className="-ml-2 self-start"
          onPress={handleAdd}
        />
      )}
    </View>
  );
};

export default EntryList;
