import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect} from 'react';
import {View} from 'react-native';
import {useFeedScroll} from '../../../hooks/chat/useFeedScroll';
import {useHasElapsed} from '../../../hooks/chat/useHasElapsed';
import {useStore, useStores} from '../../../hooks/useRuntime';
import Button from '../../Button';
import IconButton from '../../IconButton';
import Spinner from '../../Spinner';
import MessageRow from './MessageRow';

const HIGHLIGHT_DURATION_MS = 3000;
const PAGING_THRESHOLD_SCREENS = 1.5;
// By default the first screen is filled two rows per layout pass.
const FIRST_DRAW_OPTIONS = {initialDrawBatchSize: 20};
const DRAW_DISTANCE = 250;
// Rows outside the viewport are not rendered during the screen's transition. Older
// pages wait too: FlashList loses its position to one prepended during its first scroll.
const SETTLE_DELAY_MS = 500;
const POSITIONING = {startRenderingFromBottom: true};
const TARGET_SCROLL_PARAMS = {viewOffset: -120};
// FlashList scrolls to the top of the last row. The scroll view clamps this offset to its end.
const END_SCROLL_PARAMS = {viewOffset: 1000000};

const getKey = ({key}) => key;
const getItemType = ({messages}) => messages[0].kind;

const PagingIndicator = ({conversationId, onRetry}) => {
  const hasFailed = useStore('messages', state =>
    Boolean(state.loadErrorsById[conversationId]),
  );
  return (
    <View className="my-2 min-h-11 min-w-11 items-center justify-center self-center rounded-full border border-border bg-surface px-2">
      {hasFailed ? (
        <Button
          variant="link"
          textVariant="secondary"
          label="Couldn’t load more · Retry"
          onPress={onRetry}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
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

/**
 * The scrolling feed. Its parent mounts a new one for each jump. `start.index`
 * must follow its row, since a page can arrive before the first scroll settles.
 */
const MessageList = ({
  conversationId,
  feed: {rows, hasOlder, hasNewer},
  start,
  unread,
  onJumpToLatest,
}) => {
  const {messages} = useStores();
  const startsAtEnd = start.index === undefined;
  const isHighlightExpired = useHasElapsed(HIGHLIGHT_DURATION_MS);
  const highlightKey = isHighlightExpired ? null : start.highlightKey;
  const isSettled = useHasElapsed(SETTLE_DELAY_MS);
  const drawsOffscreenRows = isSettled || !startsAtEnd;
  const {isAtStart, isFarFromEnd, followEnd, onLayout, listProps} =
    useFeedScroll({startsAtEnd, hasNewer});

  const loadOlder = useCallback(
    () => messages.getState().loadOlder(conversationId),
    [messages, conversationId],
  );
  const loadNewer = useCallback(
    () => messages.getState().loadNewer(conversationId),
    [messages, conversationId],
  );
  const showLatest = useCallback(
    () => (hasNewer || isFarFromEnd ? onJumpToLatest() : followEnd()),
    [hasNewer, isFarFromEnd, onJumpToLatest, followEnd],
  );
  useQueueListener(conversationId, showLatest);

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
    <View className="flex-1" onLayout={onLayout}>
      <FlashList
        {...listProps}
        testID="message-list"
        data={rows}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={renderItem}
        initialScrollIndex={start.index}
        initialScrollIndexParams={
          startsAtEnd ? END_SCROLL_PARAMS : TARGET_SCROLL_PARAMS
        }
        drawDistance={drawsOffscreenRows ? DRAW_DISTANCE : 0}
        overrideProps={FIRST_DRAW_OPTIONS}
        maintainVisibleContentPosition={POSITIONING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onStartReached={hasOlder && isSettled ? loadOlder : undefined}
        onStartReachedThreshold={PAGING_THRESHOLD_SCREENS}
        onEndReached={hasNewer ? loadNewer : undefined}
        onEndReachedThreshold={PAGING_THRESHOLD_SCREENS}
        ListFooterComponent={
          hasNewer ? (
            <PagingIndicator
              conversationId={conversationId}
              onRetry={loadNewer}
            />
          ) : (
            <View className="h-2" />
          )
        }
      />
      {/* As a list header it would shift the rows when the page arrives. */}
      {hasOlder && isAtStart && (
        <View className="absolute top-0 self-center">
          <PagingIndicator
            conversationId={conversationId}
            onRetry={loadOlder}
          />
        </View>
      )}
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
