import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import Icon from './Icon';
import Sheet from './Sheet';
import Touchable from './Touchable';
import Typography from './Typography';

const ROW_HEIGHT = 52;

// A disabled row is grey, not faded, because its description gives the reason.
const ActionRow = ({action, onPress}) => {
  const {label, description, icon, isDestructive, isSelected, disabled} =
    action;
  const enabledColor = isDestructive ? 'danger' : 'text';
  const color = disabled ? 'text-secondary' : enabledColor;

  return (
    <Touchable
      feedback="highlight"
      aria-selected={isSelected}
      disabled={disabled}
      isDimmed={false}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-4 px-5 py-2">
      {icon && <Icon name={icon} color={disabled ? 'control-track' : color} />}
      <View className="flex-1">
        <Typography weight="medium" color={color}>
          {label}
        </Typography>
        {Boolean(description) && (
          <Typography variant="caption" color="text-secondary">
            {description}
          </Typography>
        )}
      </View>
      {isSelected && <Icon name="checkmark" color="link" />}
    </Touchable>
  );
};

/**
 * A sheet of actions: {label, description, icon, isDestructive, isSelected, disabled, onPress}.
 * Falsy entries are left out. The chosen action runs after the sheet has closed and onClose
 * has fired. renderHeader receives selectAction, which does the same for any {onPress}.
 */
const ActionSheet = ({isVisible, title, actions, renderHeader, onClose}) => {
  const visibleActions = actions.filter(Boolean);
  const [selectedAction, setSelectedAction] = useState(null);
  const [measuredHeight, setMeasuredHeight] = useState(null);

  const handleClose = () => {
    setSelectedAction(null);
    onClose();
    selectedAction?.onPress();
  };

  return (
    <Sheet
      isVisible={isVisible && !selectedAction}
      contentHeight={measuredHeight ?? visibleActions.length * ROW_HEIGHT}
      onClose={handleClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View
          className="pb-2"
          onLayout={({nativeEvent}) =>
            setMeasuredHeight(Math.ceil(nativeEvent.layout.height) || null)
          }>
          {Boolean(title) && (
            <Typography
              role="heading"
              variant="secondary"
              weight="semibold"
              color="text-secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              className="mb-2 px-5">
              {title}
            </Typography>
          )}
          {renderHeader?.(setSelectedAction)}
          {visibleActions.map((action, index) => (
            <ActionRow
              key={index}
              action={action}
              onPress={() => setSelectedAction(action)}
            />
          ))}
        </View>
      </ScrollView>
    </Sheet>
  );
};

export default ActionSheet;
