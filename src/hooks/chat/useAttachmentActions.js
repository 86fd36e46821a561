import {useAsyncAction} from '../useAsyncAction';
import {useServices, useStore} from '../useRuntime';

/** Each action downloads the attachment first, and shows a failure as a toast. */
export const useAttachmentActions = () => {
  const {share, fileViewer} = useServices();
  const getLocalUri = useStore('downloads', state => state.getLocalUri);

  const {runAction, isPending} = useAsyncAction(
    async (attachment, handleFile) => {
      const uri = await getLocalUri(attachment);
      if (uri) {
        // Android matches a type without parameters such as charset.
        const [mimeType] = attachment.contentType.split(';');
        await handleFile({uri, name: attachment.name, mimeType});
      }
    },
  );

  const openOrShareFile = async file => {
    const isOpened = await fileViewer.openFile(file);
    if (!isOpened) {
      await share.shareFile(file);
    }
  };

  return {
    isPending,
    openAttachment: attachment => runAction(attachment, openOrShareFile),
    shareAttachment: attachment => runAction(attachment, share.shareFile),
  };
};
