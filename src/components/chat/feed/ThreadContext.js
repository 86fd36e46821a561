import {createContext, useContext} from 'react';

/**
 * What every row of one thread shares: `{type, isActive, showMessageMenu(messages),
 * showNumberMenu(e164), jumpToMessage(target)}`.
 */
export const ThreadContext = createContext(null);

export const useThreadContext = () => useContext(ThreadContext);
