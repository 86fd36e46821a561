import {useCopyText} from '../../hooks/useCopyText';
import SettingRow from '../SettingRow';

// A zero-width space lets a long email address wrap before its domain, not inside a word.
const addLineBreakHint = text => text.replace('@', '\u200B@');

/** One value of a profile. A long press copies it; so does a tap when there is no onPress. */
const DetailRow = ({icon, value, caption, onPress}) => {
  const copyText = useCopyText();
  const handleCopy = () => copyText(value);

  return (
    <SettingRow
      icon={icon}
      label={addLineBreakHint(value)}
      description={caption}
      trailing={null}
      onPress={onPress ?? handleCopy}
      onLongPress={handleCopy}
    />
  );
};

export default DetailRow;
