import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useStore} from '../../hooks/useRuntime';
import {getContactName} from '../../utils/contact/contactFields';
import {getErrorMessage} from '../../utils/errorMessages';
import ActionSheet from '../ActionSheet';
import Banner from '../Banner';

/** Reports a queued edit that the server refused, and offers to keep what was typed. */
const RejectedWriteBanner = () => {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const write = useStore('contacts', state => state.rejectedWrites[0]);
  const discardWrite = useStore(
    'contacts',
    state => state.discardRejectedWrite,
  );

  if (!write) {
    return null;
  }
  const title = `Couldn’t save ${getContactName(write.draft)}`;
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={title}
        message={getErrorMessage(write.error)}
        action={{label: 'Review', onPress: () => setIsSheetVisible(true)}}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={title}
        actions={[
          {
            icon: 'create-outline',
            label: 'Save as a new contact',
            onPress: () =>
              navigation.navigate('ContactEditor', {rejectedWrite: write}),
          },
          {
            icon: 'trash-outline',
            label: 'Discard my changes',
            isDestructive: true,
            onPress: () => discardWrite(write.contactId),
          },
        ]}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default RejectedWriteBanner;
