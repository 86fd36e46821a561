import IconButton from './IconButton';

const ClearSearchButton = ({onPress}) => (
  <IconButton
    variant="muted"
    icon="close-circle"
    size={19}
    label="Clear search"
    onPress={onPress}
  />
);

export default ClearSearchButton;
