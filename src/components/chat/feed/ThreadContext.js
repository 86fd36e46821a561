import {createContext, useContext} from 'react';

/**
 * What every row of one thread shares: `{type, isActive, showMessageMenu(message),
 * showNumberMenu(e164), jumpToMessage(target)}`.
 */
export const ThreadContext = createContext(null);

export const useThreadContext = () => useContext(ThreadContext);
