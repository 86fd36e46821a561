import {showToast} from '../utils/showToast';
import {useServices} from './useRuntime';

/** Returns a function that copies text and confirms it with a toast. */
export const useCopyText = (confirmation = 'Copied') => {
  const {clipboard} = useServices();
  return text => {
    clipboard.copyText(text);
    showToast(confirmation, {tone: 'success'});
  };
};
