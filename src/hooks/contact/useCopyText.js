import {showToast} from '../../utils/showToast';
import {useServices} from '../useRuntime';

export const useCopyText = () => {
  const {clipboard} = useServices();
  return text => {
    clipboard.copyText(text);
    showToast('Copied', {tone: 'success'});
  };
};
