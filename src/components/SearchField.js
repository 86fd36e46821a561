import clsx from 'clsx';
import {View} from 'react-native';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';
import Touchable from './Touchable';
import Typography from './Typography';

const FRAME_CLASSES =
  'min-h-11 flex-row items-center gap-2 rounded-control bg-control-background pl-3.5';
// A placeholder cannot wrap.
const MAX_FONT_SCALE = 1.6;

/** A search input. With onPress it is instead a button that looks like one. */
const SearchField = ({
  placeholder,
  value,
  onChangeText,
  onPress,
  trailing,
  className,
  ...inputProps
}) => {
  const searchIcon = <Icon name="search" size={19} color="text-secondary" />;

  if (onPress) {
    return (
      <Touchable
        aria-label={placeholder}
        onPress={onPress}
        className={clsx(FRAME_CLASSES, 'pr-3', className)}>
        {searchIcon}
        <Typography
          color="text-secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1">
          {placeholder}
        </Typography>
      </Touchable>
    );
  }

  const clearButton = value !== '' && (
    <IconButton
      variant="muted"
      icon="close-circle"
      size={19}
      label="Clear search"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <View className={clsx(FRAME_CLASSES, className)}>
      {searchIcon}
      <Input
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={clsx('flex-1 py-2.5', value === '' && 'mr-3')}
        {...inputProps}
      />
      {trailing ?? clearButton}
    </View>
  );
};

export default SearchField;
