import clsx from 'clsx';
import {View} from 'react-native';
import {useFitsOneLine} from '../hooks/useFitsOneLine';
import ClearSearchButton from './ClearSearchButton';
import Icon from './Icon';
import Input from './Input';
import Touchable from './Touchable';
import Typography from './Typography';

const FRAME_CLASSES =
  'min-h-11 flex-row items-center gap-2 rounded-control bg-control-background pl-3.5';
// A placeholder cannot wrap.
const MAX_FONT_SCALE = 1.6;
// reservedWidth is that of the margins, the padding and the icon.
const PLACEHOLDER_LAYOUT = {maxFontScale: MAX_FONT_SCALE, reservedWidth: 85};

/**
 * A search input. With onPress it is instead a button that looks like one. placeholder is its
 * accessible name, and is shown as "Search" where it would be cut.
 */
const SearchField = ({
  placeholder,
  value,
  onChangeText,
  onPress,
  trailing,
  className,
  ...inputProps
}) => {
  const visiblePlaceholder = useFitsOneLine(placeholder, PLACEHOLDER_LAYOUT)
    ? placeholder
    : 'Search';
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
          {visiblePlaceholder}
        </Typography>
      </Touchable>
    );
  }

  const clearButton = value !== '' && (
    <ClearSearchButton onPress={() => onChangeText('')} />
  );

  return (
    <View className={clsx(FRAME_CLASSES, className)}>
      {searchIcon}
      <Input
        aria-label={placeholder}
        placeholder={visiblePlaceholder}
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
