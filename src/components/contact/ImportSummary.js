import {View} from 'react-native';
import {describeImport} from '../../utils/contact/describeImport';
import Typography from '../Typography';
import ImportHeading from './ImportHeading';
import SectionedList from './SectionedList';

const renderRow = ({name, line, reason}) => (
  <View className="mx-4 border-b border-border py-2.5">
    <View className="flex-row items-center gap-3">
      <Typography weight="semibold" numberOfLines={1} className="flex-1">
        {name}
      </Typography>
      <Typography variant="caption" color="text-secondary">
        {line}
      </Typography>
    </View>
    <Typography variant="secondary" color="text-secondary">
      {reason}
    </Typography>
  </View>
);

/** The outcome of an import, with every entry that was skipped or changed. */
const ImportSummary = ({result}) => {
  const {title, message, sections} = describeImport(result);
  const heading = (
    <ImportHeading
      title={title}
      message={message}
      {...(result.importedCount > 0
        ? {icon: 'checkmark', tone: 'success'}
        : {icon: 'information', tone: 'neutral'})}
    />
  );

  return (
    <SectionedList
      sections={sections}
      renderRow={renderRow}
      ListHeaderComponent={heading}
    />
  );
};

export default ImportSummary;
