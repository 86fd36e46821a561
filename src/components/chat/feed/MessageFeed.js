import {useCallback, useMemo, useState} from 'react';
import {useFeedPosition} from '../../../hooks/chat/useFeedPosition';
import {useFeedRows} from '../../../hooks/chat/useFeedRows';
import {useStore, useStores} from '../../../hooks/useRuntime';
import {
  findCurrentMessage,
  findRowIndex,
  findUnreadDivider,
} from '../../../utils/chat/feedRows';
import EmptyState from '../../EmptyState';
import ListState from '../../ListState';
import MessageList from './MessageList';
import MessageSheet from './MessageSheet';
import NumberSheet from './NumberSheet';
import {ThreadContext} from './ThreadContext';

/** Fewer unread messages than this fit on the screen with the newest one. */
const MIN_UNREAD_COUNT_TO_SCROLL = 6;

const EMPTY_MESSAGES = {
  direct: 'Say hello, share a file or record a voice message.',
  group: 'New messages in this group will show here.',
  channel: 'New messages in this channel will show here.',
  sms_group:
    'Send a text, or leave an internal comment that only your team sees.',
};

const getStart = (rows, {target, version}, unread) => {
  const targetIndex = target ? findRowIndex(rows, target) : -1;
  if (targetIndex >= 0) {
    return {index: targetIndex, highlightKey: rows[targetIndex].key};
  }
  return {
    index:
      version === 0 && unread.count >= MIN_UNREAD_COUNT_TO_SCROLL
        ? unread.index
        : undefined,
  };
};

/** A sheet's subject stays set while the sheet closes. */
const useMenu = () => {
  const [menu, setMenu] = useState(null);
  const showMenu = useCallback(
    subject => setMenu({subject, isVisible: true}),
    [],
  );
  return [
    menu && {...menu, onClose: () => setMenu({...menu, isVisible: false})},
    showMenu,
  ];
};

const MessageFeed = ({conversation, target}) => {
  const {id, type, isActive} = conversation;
  const {conversations} = useStores();
  const feed = useFeedRows(id);
  const {position, jumpToMessage, jumpToLatest} = useFeedPosition(id, target);
  const loadError = useStore('messages', state => state.loadErrorsById[id]);
  const [membershipAtOpen] = useState(
    () => conversations.getState().conversationsById[id].membership,
  );
  const [messageMenu, showMessageMenu] = useMenu();
  const [numberMenu, showNumberMenu] = useMenu();
  const context = useMemo(
    () => ({type, isActive, showMessageMenu, showNumberMenu, jumpToMessage}),
    [type, isActive, showMessageMenu, showNumberMenu, jumpToMessage],
  );

  if (!position || feed.rows.length === 0) {
    return (
      <ListState
        isLoading={!position || !feed.isLoaded}
        error={feed.isLoaded ? null : loadError}
        errorTitle="Couldn’t load messages"
        onRetry={jumpToLatest}>
        <EmptyState
          icon="chatbubble-outline"
          title="No messages yet"
          message={EMPTY_MESSAGES[type]}
        />
      </ListState>
    );
  }

  const unread = findUnreadDivider(feed, membershipAtOpen);
  return (
    <ThreadContext value={context}>
      <MessageList
        key={position.version}
        conversationId={id}
        feed={feed}
        start={getStart(feed.rows, position, unread)}
        unread={unread}
        onJumpToLatest={jumpToLatest}
      />
      {messageMenu && (
        <MessageSheet
          message={findCurrentMessage(feed.rows, messageMenu.subject)}
          isVisible={messageMenu.isVisible}
          onClose={messageMenu.onClose}
        />
      )}
      {numberMenu && (
        <NumberSheet
          e164={numberMenu.subject}
          isVisible={numberMenu.isVisible}
          onClose={numberMenu.onClose}
        />
      )}
    </ThreadContext>
  );
};

export default MessageFeed;
