import {View} from 'react-native';
import {getFirstName} from '../../utils/names';
import Icon from '../Icon';
import Typography from '../Typography';

const TranscriptSummary = ({segments}) => (
  <View
    role="region"
    aria-label="Summary"
    className="mx-4 mb-1.5 mt-1 gap-1 rounded-card bg-primary-soft p-3.5">
    <View className="flex-row items-center gap-1.5">
      <Icon name="list" size={14} color="link" />
      <Typography
        role="heading"
        variant="caption"
        weight="semibold"
        color="link">
        Summary
      </Typography>
    </View>
    {segments.map(({speakerName, text}, index) => (
      <Typography key={index} variant="secondary">
        <Typography variant="secondary" weight="semibold">
          {getFirstName(speakerName)}:
        </Typography>{' '}
        {text}
      </Typography>
    ))}
  </View>
);

export default TranscriptSummary;
