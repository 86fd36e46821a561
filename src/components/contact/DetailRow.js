import {useCopyText} from '../../hooks/useCopyText';
import SettingRow from '../SettingRow';

/** One value of a profile. A long press copies it; so does a tap when there is no onPress. */
const DetailRow = ({icon, value, caption, onPress}) => {
  const copyText = useCopyText();
  const handleCopy = () => copyText(value);

  return (
    <SettingRow
      icon={icon}
      label={value}
      description={caption}
      trailing={null}
      onPress={onPress ?? handleCopy}
      onLongPress={handleCopy}
    />
  );
};

export default DetailRow;
