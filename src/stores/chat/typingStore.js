import {createStore} from 'zustand/vanilla';
import {createTimers} from './createTimers';

const TYPING_SEND_INTERVAL_MS = 3000;
export const TYPING_TIMEOUT_MS = 5000;

export const createTypingStore = ({socket, onDispose}) =>
  createStore((set, get) => {
    const expiryTimers = createTimers(onDispose);
    const sendTimers = createTimers(onDispose);

    const setTyping = (conversationId, userId, isTyping) => {
      const userIds = get().typingUserIdsById[conversationId] ?? [];
      if (userIds.includes(userId) !== isTyping) {
        set(({typingUserIdsById}) => ({
          typingUserIdsById: {
            ...typingUserIdsById,
            [conversationId]: isTyping
              ? [...userIds, userId]
              : userIds.filter(id => id !== userId),
          },
        }));
      }
    };

    socket.subscribe('typing', ({conversationId, userId}) => {
      setTyping(conversationId, userId, true);
      expiryTimers.startTimer(
        `${conversationId}:${userId}`,
        TYPING_TIMEOUT_MS,
        () => setTyping(conversationId, userId, false),
      );
    });

    socket.subscribe('message:new', ({conversationId, senderId}) =>
      setTyping(conversationId, senderId, false),
    );

    return {
      typingUserIdsById: {},

      /** Call on each keystroke; sends at most one event per interval. */
      reportTyping: conversationId => {
        if (!sendTimers.hasTimer(conversationId)) {
          socket.send('typing', {conversationId});
          sendTimers.startTimer(
            conversationId,
            TYPING_SEND_INTERVAL_MS,
            () => {},
          );
        }
      },
    };
  });
