import {useEffect, useState} from 'react';
import {useServices} from './useRuntime';

/**
 * Requests the permission called name on mount, and checks it again whenever the app returns
 * from the background. Returns isGranted, which is null until the first answer.
 */
export const usePermission = name => {
  const {appState, errorReporter, permissions} = useServices();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    const storeAnswer = query =>
      query(name).then(setIsGranted, errorReporter.reportError);
    storeAnswer(permissions.requestPermission);
    return appState.subscribe(
      isActive => isActive && storeAnswer(permissions.checkPermission),
    );
  }, [appState, errorReporter, permissions, name]);

  return isGranted;
};
