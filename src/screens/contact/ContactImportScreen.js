import {useState} from 'react';
import {View} from 'react-native';
import Button from '../../components/Button';
import ImportInstructions from '../../components/contact/ImportInstructions';
import ImportSummary from '../../components/contact/ImportSummary';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOffline, useServices, useStore} from '../../hooks/useRuntime';
import {MAX_IMPORT_BYTES} from '../../stores/contact/contactsStore';

const ContactImportScreen = ({navigation}) => {
  const {filePicker} = useServices();
  const importFile = useStore('contacts', state => state.importFile);
  const isOffline = useIsOffline();
  const [result, setResult] = useState(null);
  const {runAction, isPending, error} = useAsyncAction(
    async () => {
      const file = await filePicker.pickFile({maxSizeBytes: MAX_IMPORT_BYTES});
      if (file) {
        setResult(await importFile(file));
      }
    },
    {onError: null},
  );

  return (
    <ScreenContainer isGrouped={!result} title="Import contacts">
      {!result && <OfflineBanner message="Importing needs a connection." />}
      {result ? (
        <ImportSummary result={result} />
      ) : (
        <ImportInstructions error={error} />
      )}
      <View className="px-4 pb-4 pt-2">
        {result ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <Button
            label={isPending ? 'Importing…' : 'Choose a file'}
            isLoading={isPending}
            disabled={isOffline}
            onPress={runAction}
          />
        )}
      </View>
    </ScreenContainer>
  );
};

export default ContactImportScreen;
