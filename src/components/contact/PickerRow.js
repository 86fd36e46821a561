import {useRegion} from '../../hooks/useRegion';
import {describeContactOption} from '../../utils/contact/pickerOptions';
import Avatar from '../Avatar';
import Icon from '../Icon';
import ListRow from '../ListRow';
import ColleagueRow from './ColleagueRow';

/** One option of PeoplePicker. isSelected is undefined when a tap picks at once. */
const PickerRow = ({option, isSelected, onPress}) => {
  const region = useRegion();
  const selectionProps = isSelected !== undefined && {
    role: 'checkbox',
    'aria-checked': isSelected,
    trailing: (
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'link' : 'control-track'}
      />
    ),
  };

  if (option.colleague) {
    return (
      <ColleagueRow
        colleague={option.colleague}
        onPress={onPress}
        {...selectionProps}
      />
    );
  }
  return (
    <ListRow
      leading={
        <Avatar id={option.avatarId} name={option.name} icon={option.icon} />
      }
      title={option.name}
      subtitle={option.detail ?? describeContactOption(option, region)}
      onPress={onPress}
      {...selectionProps}
    />
  );
};

export default PickerRow;
