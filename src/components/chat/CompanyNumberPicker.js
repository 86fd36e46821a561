import {useState} from 'react';
import {View} from 'react-native';
import {useRegion} from '../../hooks/useRegion';
import {joinDetails} from '../../utils/joinDetails';
import {formatPhoneNumber} from '../../utils/phoneNumber';
import ActionSheet from '../ActionSheet';
import Chip from '../Chip';
import Pill from '../Pill';
import Typography from '../Typography';

// A pill cannot wrap, and must fit a label and a number on a 320 pt screen.
const MAX_FONT_SCALE = 1.4;

/** Chooses the company number that a text is sent from. */
const CompanyNumberPicker = ({companyNumbers, value, onChange}) => {
  const region = useRegion();
  const [isOpen, setIsOpen] = useState(false);
  const describeNumber = ({label, e164}) =>
    joinDetails(label, formatPhoneNumber(e164, region));
  const label = describeNumber(
    companyNumbers.find(({e164}) => e164 === value) ?? {e164: value},
  );

  const actions = companyNumbers.map(number => ({
    label: describeNumber(number),
    isSelected: number.e164 === value,
    onPress: () => onChange(number.e164),
  }));

  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-x-2 px-4 pb-1">
      <Typography
        variant="secondary"
        color="text-secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        From
      </Typography>
      {companyNumbers.length > 1 ? (
        <Chip
          tone="primary"
          label={label}
          aria-label={`Send from ${label}`}
          trailingIcon="chevron-down"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Pill label={label} maxFontSizeMultiplier={MAX_FONT_SCALE} />
      )}
      <ActionSheet
        isVisible={isOpen}
        title="Send from"
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
};

export default CompanyNumberPicker;
