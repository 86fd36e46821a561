import clsx from 'clsx';
import {StyleSheet, View} from 'react-native';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';

/** The green or red disc that starts, accepts, declines or ends a call. */
const RoundCallButton = ({
  label,
  isEnding = false,
  showsLabel = false,
  size = 72,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    className="items-center gap-2"
    {...touchableProps}>
    <View
      className={clsx(
        'items-center justify-center rounded-full',
        isEnding ? 'bg-decline' : 'bg-accept',
      )}
      style={{width: size, height: size}}>
      <Icon
        name="call"
        size={30}
        color="on-primary"
        style={isEnding && styles.hangUpIcon}
      />
    </View>
    {showsLabel && (
      <Typography variant="secondary" maxFontSizeMultiplier={1.5}>
        {label}
      </Typography>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  hangUpIcon: {transform: [{rotate: '135deg'}]},
});

export default RoundCallButton;
