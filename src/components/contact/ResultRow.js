import {View} from 'react-native';
import {useRowLineCount} from '../../hooks/useRowLineCount';
import {useShowsRowAvatar} from '../../hooks/useShowsRowAvatar';
import RowTitle, {getRowTextScale} from '../RowTitle';
import Touchable from '../Touchable';
import Typography from '../Typography';

/** A ListRow whose time is level with the title, which leaves the whole width to the excerpt. */
const ResultRow = ({leading, title, query, time, subtitle, onPress}) => {
  const lineCount = useRowLineCount();
  const showsAvatar = useShowsRowAvatar();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && {feedback: 'highlight', onPress})}
      className="min-h-[62px] flex-row items-center gap-3 px-4 py-2">
      {showsAvatar && leading}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <RowTitle text={title} query={query} className="flex-1" />
          <Typography
            variant="caption"
            color="text-secondary"
            maxFontSizeMultiplier={1.3}>
            {time}
          </Typography>
        </View>
        <Typography
          variant="secondary"
          color="text-secondary"
          numberOfLines={lineCount}
          maxFontSizeMultiplier={getRowTextScale(title)}
          className="text-left">
          {subtitle}
        </Typography>
      </View>
    </Container>
  );
};

export default ResultRow;
