import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ImportSummary from '../../components/contact/ImportSummary';
import IconTile from '../../components/IconTile';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SettingRow from '../../components/SettingRow';
import Typography from '../../components/Typography';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOffline, useServices, useStore} from '../../hooks/useRuntime';
import {MAX_IMPORT_BYTES} from '../../stores/contact/contactsStore';
import {getErrorMessage} from '../../utils/errorMessages';

const ImportInstructions = () => (
  <ScrollView contentContainerClassName="px-4 pb-4 pt-6">
    <View className="items-center px-4 pb-6">
      <IconTile icon="download-outline" size={72} />
      <Typography role="heading" variant="title" className="mt-4 text-center">
        Bring your contacts
      </Typography>
      <Typography color="text-secondary" className="mt-1 text-center">
        Names, companies, numbers, emails and notes go to Personal. Contacts you
        already have are skipped.
      </Typography>
    </View>
    <Card>
      <SettingRow
        icon="phone-portrait-outline"
        label="iPhone or Android"
        description="Export a vCard (.vcf) from the Contacts app"
      />
      <SettingRow
        icon="logo-google"
        label="Google"
        description="Export as Google CSV or vCard"
      />
      <SettingRow
        icon="logo-microsoft"
        label="Outlook"
        description="Export contacts as CSV"
      />
    </Card>
  </ScrollView>
);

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
      {result ? <ImportSummary result={result} /> : <ImportInstructions />}
      {error && (
        <Banner
          className="mx-4 my-2"
          tone="danger"
          icon="alert-circle-outline"
          title="Couldn’t import this file"
          message={getErrorMessage(error)}
        />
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
