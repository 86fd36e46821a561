import clsx from 'clsx';
import {View} from 'react-native';
import Icon from '../Icon';
import {TONES} from '../tones';
import Typography from '../Typography';
import {MAX_CALL_TEXT_SCALE} from './callTextScale';

/** Looks like a Pill, but wraps: the dialed extension must stay readable at any text size. */
const RingingNote = ({icon, label, tone = 'neutral', className}) => (
  <View
    className={clsx(
      'min-h-8 max-w-full flex-row items-center gap-1.5 rounded-card px-3 py-1',
      TONES[tone].className,
      className,
    )}>
    <Icon name={icon} size={14} color={TONES[tone].color} />
    <Typography
      variant="label"
      color={TONES[tone].color}
      maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}
      className="shrink">
      {label}
    </Typography>
  </View>
);

export default RingingNote;
