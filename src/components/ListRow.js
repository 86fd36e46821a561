import clsx from 'clsx';
import {View} from 'react-native';
import {useRowLineCount} from '../hooks/useRowLineCount';
import {useShowsRowAvatar} from '../hooks/useShowsRowAvatar';
import RowTitle, {getRowTextScale} from './RowTitle';
import Touchable from './Touchable';
import Typography from './Typography';

/**
 * A person or call row. The matches of query are marked in title; subtitle takes text or elements.
 * trailing is part of the row's touch target; action is a separate control beside it.
 * time is level with the title, which leaves the whole width to subtitle.
 */
const ListRow = ({
  leading,
  title,
  query,
  titleColor = 'text',
  subtitle,
  time,
  trailing,
  action,
  className,
  ...touchableProps
}) => {
  const lineCount = useRowLineCount();
  const showsAvatar = useShowsRowAvatar();
  const isInteractive = Boolean(
    touchableProps.onPress || touchableProps.onLongPress,
  );
  const Container = isInteractive ? Touchable : View;
  const titleProps = {text: title, query, color: titleColor};

  return (
    <View className={clsx('flex-row items-center', className)}>
      <Container
        {...(isInteractive && {feedback: 'highlight'})}
        className={clsx(
          'min-h-[62px] flex-1 flex-row items-center gap-3 py-2 pl-4',
          action ? 'pr-1' : 'pr-4',
        )}
        {...touchableProps}>
        {showsAvatar && leading}
        <View className="flex-1">
          {time ? (
            <View className="flex-row items-center gap-2">
              <RowTitle {...titleProps} className="flex-1" />
              <Typography
                variant="caption"
                color="text-secondary"
                maxFontSizeMultiplier={1.3}>
                {time}
              </Typography>
            </View>
          ) : (
            <RowTitle {...titleProps} />
          )}
          {Boolean(subtitle) && (
            <Typography
              variant="secondary"
              color="text-secondary"
              numberOfLines={lineCount}
              maxFontSizeMultiplier={getRowTextScale(title)}
              className="text-left">
              {subtitle}
            </Typography>
          )}
        </View>
        {trailing}
      </Container>
      {action && <View className="flex-row items-center pr-2">{action}</View>}
    </View>
  );
};

export default ListRow;
