import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {View} from 'react-native';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useRowLineCount} from '../../hooks/useRowLineCount';
import {useSession} from '../../hooks/useRuntime';
import {useShowsRowAvatar} from '../../hooks/useShowsRowAvatar';
import {describeHistoryItem} from '../../utils/contact/describeHistory';
import Icon from '../Icon';
import IconTile from '../IconTile';
import Touchable from '../Touchable';
import Typography from '../Typography';

/** One call or message of a profile. The rows of a list together look like one card. */
const HistoryRow = ({item, isFirst, isLast}) => {
  const navigation = useNavigation();
  const userId = useSession(state => state.user?.id);
  const {icon, tone, title, detail, route} = describeHistoryItem(item, {
    userId,
    resolveParty: usePartyResolver(),
  });
  const lineCount = useRowLineCount();
  const showsIcon = useShowsRowAvatar();
  const Container = route ? Touchable : View;

  return (
    <View
      className={clsx(
        'mx-4 overflow-hidden bg-surface',
        isFirst ? 'rounded-t-card' : 'border-t border-border',
        isLast && 'rounded-b-card',
      )}>
      <Container
        {...(route && {
          feedback: 'highlight',
          onPress: () => navigation.navigate(...route),
        })}
        className="min-h-14 flex-row items-center gap-3 px-3.5 py-2">
        {showsIcon && <IconTile icon={icon} tone={tone} />}
        <View className="flex-1">
          <Typography numberOfLines={lineCount}>{title}</Typography>
          <Typography variant="caption" color="text-secondary">
            {detail}
          </Typography>
        </View>
        {route && (
          <Icon name="chevron-forward" size={17} color="text-secondary" />
        )}
      </Container>
    </View>
  );
};

export default HistoryRow;
