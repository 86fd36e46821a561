import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {memo, useCallback, useState} from 'react';
import {shallow} from 'zustand/vanilla/shallow';
import {useConversation} from '../../../hooks/chat/useConversation';
import ConversationRow from './ConversationRow';
import ConversationSheet from './ConversationSheet';

// Otherwise the list would follow a row that a new message moves to the top.
const FIXED_SCROLL_OFFSET = {disabled: true};
const DRAW_DISTANCE = 250;

const getKey = ({id}) => id;

const ConversationList = ({conversations}) => {
  const navigation = useNavigation();
  const [menu, setMenu] = useState(null);
  const menuConversation = useConversation(menu?.conversationId);

  const handlePress = useCallback(
    conversationId => navigation.navigate('Thread', {conversationId}),
    [navigation],
  );
  const handleLongPress = useCallback(
    conversationId => setMenu({conversationId, isVisible: true}),
    [],
  );
  const renderItem = useCallback(
    ({item}) => (
      <ConversationRow
        conversation={item}
        onPress={handlePress}
        onLongPress={handleLongPress}
      />
    ),
    [handlePress, handleLongPress],
  );

  return (
    <>
      <FlashList
        data={conversations}
        keyExtractor={getKey}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      />
      {menuConversation && (
        <ConversationSheet
          conversation={menuConversation}
          isVisible={menu.isVisible}
          onClose={() => setMenu({...menu, isVisible: false})}
        />
      )}
    </>
  );
};

// A draft or a queued message rebuilds the array without changing its items.
export default memo(ConversationList, (previous, next) =>
  shallow(previous.conversations, next.conversations),
);
