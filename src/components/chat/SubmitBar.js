import {View} from 'react-native';
import Button from '../Button';

/** A screen's main button, kept below a list and above the keyboard. */
const SubmitBar = buttonProps => (
  <View className="border-t border-border px-4 py-2">
    <Button {...buttonProps} />
  </View>
);

export default SubmitBar;
