import clsx from 'clsx';
import {Pressable} from 'react-native';
import {useServices} from '../hooks/useRuntime';

const FEEDBACK_CLASSES = {
  opacity: 'active:opacity-60',
  highlight: 'active:bg-control-background',
};

/**
 * The base of every control: a role, pressed feedback, and long-press haptics.
 * A long press is also offered to screen readers, beside any other customActions
 * ({label, onPress}). A control that draws its own disabled state sets isDimmed to false.
 */
const Touchable = ({
  role = 'button',
  feedback = 'opacity',
  disabled = false,
  isDimmed = disabled,
  onLongPress,
  customActions = [],
  className,
  ...pressableProps
}) => {
  const {haptics} = useServices();
  const actions = onLongPress
    ? [...customActions, {label: 'More actions', onPress: onLongPress}]
    : customActions;

  const handleLongPress = event => {
    haptics.triggerFeedback('impact');
    onLongPress(event);
  };

  const handleAccessibilityAction = ({nativeEvent}) =>
    actions.find(({label}) => label === nativeEvent.actionName)?.onPress();

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onLongPress={onLongPress && handleLongPress}
      accessibilityActions={actions.map(({label}) => ({name: label, label}))}
      onAccessibilityAction={handleAccessibilityAction}
      className={clsx(
        FEEDBACK_CLASSES[feedback],
        isDimmed && 'opacity-50',
        className,
      )}
      {...pressableProps}
    />
  );
};

export default Touchable;
