import {useEffect, useState} from 'react';
import {useAsyncAction} from '../useAsyncAction';
import {useCloseScreen} from '../useCloseScreen';

/**
 * Runs save, and closes the screen once it has succeeded. It closes on the render after isSaved
 * turns true, when DiscardChangesModal no longer prevents that.
 */
export const useSaveAndLeave = save => {
  const closeScreen = useCloseScreen();
  const [isSaved, setIsSaved] = useState(false);
  const {runAction, isPending} = useAsyncAction(
    async () => {
      await save();
      setIsSaved(true);
    },
    {failureText: 'Couldn’t save your changes.'},
  );

  useEffect(() => {
    if (isSaved) {
      closeScreen();
    }
  }, [isSaved, closeScreen]);

  return {runSave: runAction, isSaving: isPending || isSaved, isSaved};
};
