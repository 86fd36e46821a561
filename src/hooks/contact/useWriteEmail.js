import {showErrorToast} from '../../utils/showToast';
import {useServices} from '../useRuntime';

/** Returns a function that opens the phone's mail app. An address cannot add mailto parameters. */
export const useWriteEmail = () => {
  const {linking} = useServices();
  return address =>
    linking
      .openUrl(`mailto:${encodeURIComponent(address).replace('%40', '@')}`)
      .catch(showErrorToast);
};
