import clsx from 'clsx';
import {View} from 'react-native';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useStores} from '../../../hooks/useRuntime';
import {showErrorToast} from '../../../utils/showToast';
import Touchable from '../../Touchable';
import Typography from '../../Typography';
import {useThreadContext} from './ThreadContext';

const REACTION_EMOJIS = ['👍', '❤️', '😂', '🎉', '👀', '✅'];

const ReactionPicker = ({message, selectAction}) => {
  const {messages} = useStores();
  const {userId} = useViewer();
  const {type} = useThreadContext();

  const renderButton = emoji => {
    const isSelected = Boolean(
      message.reactions?.some(
        other => other.emoji === emoji && other.userIds.includes(userId),
      ),
    );
    const toggleReaction = () =>
      messages
        .getState()
        .setReaction(message.id, {emoji, isSelected: !isSelected})
        .catch(showErrorToast);
    return (
      <Touchable
        key={emoji}
        aria-label={`React with ${emoji}`}
        aria-selected={isSelected}
        onPress={() => selectAction({onPress: toggleReaction})}
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-full border bg-control-background',
          isSelected ? 'border-link' : 'border-transparent',
        )}>
        <Typography variant="title" allowFontScaling={false}>
          {emoji}
        </Typography>
      </Touchable>
    );
  };

  return (
    <View className="gap-1.5 px-5 pb-2 pt-1">
      <View className="flex-row justify-between">
        {REACTION_EMOJIS.map(renderButton)}
      </View>
      {type === 'sms_group' && (
        <Typography variant="caption" color="text-secondary">
          Only your team sees reactions.
        </Typography>
      )}
    </View>
  );
};

export default ReactionPicker;
