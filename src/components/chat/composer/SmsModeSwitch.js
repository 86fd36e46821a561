import {View} from 'react-native';
import Chip from '../../Chip';

const SmsModeSwitch = ({isComment, onChange}) => (
  <View role="radiogroup" className="flex-row flex-wrap gap-x-2 px-3">
    <Chip
      role="radio"
      aria-checked={!isComment}
      label="Text message"
      tone={isComment ? 'neutral' : 'primary'}
      onPress={() => onChange(false)}
    />
    <Chip
      role="radio"
      aria-checked={isComment}
      label="Internal comment"
      icon="lock-closed"
      tone={isComment ? 'warning' : 'neutral'}
      onPress={() => onChange(true)}
    />
  </View>
);

export default SmsModeSwitch;
