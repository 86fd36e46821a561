import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {View} from 'react-native';
import {useRowLineCount} from '../hooks/useRowLineCount';
import IconButton from './IconButton';
import Typography from './Typography';

/** The header of a tab screen (isLarge) or of a pushed screen, which has a Back button. */
const ScreenHeader = ({title, isLarge, content, right}) => {
  const navigation = useNavigation();
  const lineCount = useRowLineCount();

  if (isLarge) {
    return (
      <View className="min-h-14 flex-row items-center justify-between gap-2 pl-4 pr-3.5">
        <Typography
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.1}>
          {title}
        </Typography>
        <View className="shrink flex-row items-center gap-1">{right}</View>
      </View>
    );
  }

  const backButton = (
    <IconButton
      icon="chevron-back"
      size={26}
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );

  if (content) {
    return (
      <View className="min-h-14 flex-row items-center border-b border-border pr-2">
        {backButton}
        <View className="flex-1">{content}</View>
        {right}
      </View>
    );
  }

  return (
    <View className="min-h-[52px] flex-row items-center">
      <View className="min-w-11 grow basis-0 items-start">{backButton}</View>
      {Boolean(title) && (
        <Typography
          role="heading"
          weight="semibold"
          maxFontSizeMultiplier={1.4}
          numberOfLines={lineCount}
          className="shrink p-1 text-center">
          {title}
        </Typography>
      )}
      <View
        className={clsx(
          'grow basis-0 flex-row items-center justify-end',
          right ? 'min-w-[104px]' : 'min-w-11',
        )}>
        <View className="flex-row items-center pr-2">{right}</View>
      </View>
    </View>
  );
};

export default ScreenHeader;
