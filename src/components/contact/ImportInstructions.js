import {ScrollView} from 'react-native';
import {getErrorMessage} from '../../utils/errorMessages';
import Card from '../Card';
import SettingRow from '../SettingRow';
import ImportHeading from './ImportHeading';

/** Says which files can be imported, under the error of the last attempt if there is one. */
const ImportInstructions = ({error}) => (
  <ScrollView contentContainerClassName="pb-4">
    {error ? (
      <ImportHeading
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn’t import this file"
        message={getErrorMessage(error)}
      />
    ) : (
      <ImportHeading
        icon="download-outline"
        title="Bring your contacts"
        message="Names, companies, numbers, emails and notes go to Personal. Contacts you already have are skipped."
      />
    )}
    <Card className="mx-4 mt-4">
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

export default ImportInstructions;
