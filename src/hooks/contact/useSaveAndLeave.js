import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAsyncAction} from '../useAsyncAction';

/**
 * Runs save, and goes back once it has succeeded. The screen is left on the render after
 * isSaved turns true, so that DiscardChangesModal has let go by then.
 */
export const useSaveAndLeave = save => {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const {runAction, isPending} = useAsyncAction(async () => {
    await save();
    setIsSaved(true);
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return {runSave: runAction, isSaving: isPending || isSaved, isSaved};
};
