import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useStore, useStores} from '../../../hooks/useRuntime';
import Button from '../../Button';
import IconButton from '../../IconButton';
import Spinner from '../../Spinner';
import MessageRow from './MessageRow';

const HIGHLIGHT_DURATION_MS = 3000;
const JUMP_BUTTON_DISTANCE = 400;
const PAGING_THRESHOLD_SCREENS = 1.5;
const INITIAL_SCROLL_PARAMS = {viewOffset: -120};

const getKey = ({key}) => key;
const getItemType = ({messages}) => messages[0].kind;

/** Its height never changes, because that would move the messages below it. */
const PagingIndicator = ({conversationId, hasMore, onRetry}) => {
  const hasFailed = useStore('messages', state =>
    Boolean(state.loadErrorsById[conversationId]),
  );
  const content = hasFailed ? (
    <Button
      variant="link"
      textVariant="secondary"
      label="Load more messages"
      onPress={onRetry}
    />
  ) : (
    <Spinner />
  );
  return (
    <View className="h-11 items-center justify-center">
      {hasMore && content}
    </View>
  );
};

const useHighlightKey = initialKey => {
  const [highlightKey, setHighlightKey] = useState(initialKey);
  useEffect(() => {
    const timer = setTimeout(
      () => setHighlightKey(null),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return highlightKey;
};

/** Calls `onQueued` when the user adds a message of this conversation to the outbox. */
const useQueueListener = (conversationId, onQueued) => {
  const {outbox} = useStores();
  useEffect(
    () =>
      outbox.subscribe(({entries}, previous) => {
        const entry = Object.values(entries).at(-1);
        if (
          entry?.conversationId === conversationId &&
          entry.isSaved &&
          !previous.entries[entry.clientId]?.isSaved
        ) {
          onQueued();
        }
      }),
    [outbox, conversationId, onQueued],
  );
};

/** The scrolling feed. Its parent mounts a new one for each jump. */
const MessageList = ({
  conversationId,
  feed: {rows, hasOlder, hasNewer},
  start,
  unread,
  onJumpToLatest,
}) => {
  const {messages} = useStores();
  const listRef = useRef(null);
  const [initialIndex] = useState(start.index);
  const highlightKey = useHighlightKey(start.highlightKey);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const loadOlder = useCallback(
    () => messages.getState().loadOlder(conversationId),
    [messages, conversationId],
  );
  const loadNewer = useCallback(
    () => messages.getState().loadNewer(conversationId),
    [messages, conversationId],
  );
  const showLatest = useCallback(
    () =>
      hasNewer || isFarFromEnd
        ? onJumpToLatest()
        : listRef.current.scrollToEnd(),
    [hasNewer, isFarFromEnd, onJumpToLatest],
  );
  useQueueListener(conversationId, showLatest);

  const handleScroll = useCallback(
    ({nativeEvent: {contentSize, contentOffset, layoutMeasurement}}) => {
      setIsFarFromEnd(
        contentSize.height - contentOffset.y - layoutMeasurement.height >
          JUMP_BUTTON_DISTANCE,
      );
    },
    [],
  );

  const positioning = useMemo(
    () => ({
      startRenderingFromBottom: true,
      autoscrollToBottomThreshold: hasNewer ? undefined : 0.15,
    }),
    [hasNewer],
  );

  const renderItem = useCallback(
    ({item}) => (
      <MessageRow
        row={item}
        unreadLabel={item.key === unread.rowKey ? unread.label : null}
        isHighlighted={item.key === highlightKey}
      />
    ),
    [unread.rowKey, unread.label, highlightKey],
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={renderItem}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={
          initialIndex === undefined ? undefined : INITIAL_SCROLL_PARAMS
        }
        maintainVisibleContentPosition={positioning}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        onStartReached={hasOlder ? loadOlder : undefined}
        onStartReachedThreshold={PAGING_THRESHOLD_SCREENS}
        onEndReached={hasNewer ? loadNewer : undefined}
        onEndReachedThreshold={PAGING_THRESHOLD_SCREENS}
        ListHeaderComponent={
          <PagingIndicator
            conversationId={conversationId}
            hasMore={hasOlder}
            onRetry={loadOlder}
          />
        }
        ListFooterComponent={
          hasNewer ? (
            <PagingIndicator
              conversationId={conversationId}
              hasMore
              onRetry={loadNewer}
            />
          ) : (
            <View className="h-2" />
          )
        }
      />
      {(isFarFromEnd || hasNewer) && (
        <View className="absolute bottom-3 right-3 rounded-full border border-border bg-surface">
          <IconButton
            icon="chevron-down"
            label="Jump to latest"
            onPress={showLatest}
          />
        </View>
      )}
    </View>
  );
};

export default MessageList;
