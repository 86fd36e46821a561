import {useState} from 'react';
import {PHONE_LABELS} from '../../utils/contact/contactForm';
import ActionSheet from '../ActionSheet';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';

/** Shows a number's label above its field, and changes it. An imported label stays among the choices. */
const PhoneLabelButton = ({fieldLabel, value, onChange}) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actions = [...new Set([...PHONE_LABELS, value])].map(label => ({
    label,
    isSelected: label === value,
    onPress: () => onChange(label),
  }));

  return (
    <>
      <Touchable
        aria-label={`Label of ${fieldLabel.toLowerCase()}: ${value}`}
        className="min-h-11 shrink flex-row items-center gap-0.5 px-1 py-2"
        onPress={() => setIsSheetVisible(true)}>
        <Typography
          variant="secondary"
          weight="semibold"
          color="link"
          numberOfLines={1}
          className="shrink">
          {value}
        </Typography>
        <Icon name="chevron-down" size={14} color="link" />
      </Touchable>
      <ActionSheet
        isVisible={isSheetVisible}
        title="Label"
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default PhoneLabelButton;
