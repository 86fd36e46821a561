import clsx from 'clsx';
import {View} from 'react-native';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useStore} from '../../../hooks/useRuntime';
import {showErrorToast, showToast} from '../../../utils/showToast';
import Touchable from '../../Touchable';
import Typography from '../../Typography';

// Extends the 26 pt pill to a 44 pt touch target.
const HIT_SLOP = {top: 9, bottom: 9};

const ReactionButton = ({messageId, reaction: {emoji, userIds}}) => {
  const {userId, getName} = useViewer();
  const setReaction = useStore('messages', state => state.setReaction);
  const isSelected = userIds.includes(userId);

  const showNames = () =>
    showToast(
      `${emoji} ${userIds.map(id => getName({userId: id})).join(', ')}`,
    );

  return (
    <Touchable
      aria-label={`${emoji} ${userIds.length}`}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={() =>
        setReaction(messageId, {emoji, isSelected: !isSelected}).catch(
          showErrorToast,
        )
      }
      onLongPress={showNames}
      className={clsx(
        'min-h-[26px] min-w-11 items-center justify-center rounded-full px-2.5',
        isSelected ? 'bg-primary-soft' : 'bg-control-background',
      )}>
      <Typography
        variant="label"
        color={isSelected ? 'link' : 'text-secondary'}>
        {emoji} {userIds.length}
      </Typography>
    </Touchable>
  );
};

const Reactions = ({messages}) =>
  messages.some(({reactions}) => reactions) && (
    <View className="flex-row flex-wrap gap-1 pb-1 pt-1">
      {messages.flatMap(({id, reactions = []}) =>
        reactions.map(reaction => (
          <ReactionButton
            key={id + reaction.emoji}
            messageId={id}
            reaction={reaction}
          />
        )),
      )}
    </View>
  );

export default Reactions;
