import {createContext, useContext} from 'react';
import {useStore as useZustandStore} from 'zustand';

export const RuntimeContext = createContext(null);

/** Holds the signed-in user's stores by name; null while signed out. */
export const StoresContext = createContext(null);

export const useServices = () => useContext(RuntimeContext).services;

export const useSession = selector =>
  useZustandStore(useContext(RuntimeContext).session, selector);

export const useStores = () => useContext(StoresContext);

export const useStore = (storeName, selector) =>
  useZustandStore(useStores()[storeName], selector);

export const useIsOffline = () =>
  useStore('connection', state => state.status === 'offline');
