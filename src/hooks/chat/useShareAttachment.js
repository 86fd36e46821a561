import {useAsyncAction} from '../useAsyncAction';
import {useServices, useStore} from '../useRuntime';

/** Downloads an attachment and opens the share sheet, which can open or save it. */
export const useShareAttachment = () => {
  const {share} = useServices();
  const getLocalUri = useStore('downloads', state => state.getLocalUri);

  return useAsyncAction(async attachment => {
    const uri = await getLocalUri(attachment);
    if (uri) {
      await share.shareFile({
        uri,
        name: attachment.name,
        mimeType: attachment.contentType,
      });
    }
  });
};
