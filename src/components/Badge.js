import clsx from 'clsx';
import {View} from 'react-native';
import Typography from './Typography';

const MAX_DISPLAYED_COUNT = 99;

/** A count on a filled disc; without count, a dot. An alert is red, and small enough to sit on an icon. */
const Badge = ({count, isAlert = false, className, ...viewProps}) => (
  <View
    className={clsx(
      'items-center justify-center rounded-full',
      !count && 'h-3 w-3',
      count && (isAlert ? 'min-h-4 min-w-4 px-1' : 'min-h-5 min-w-5 px-1.5'),
      isAlert ? 'bg-decline' : 'bg-primary',
      className,
    )}
    {...viewProps}>
    {count > 0 && (
      <Typography
        variant="micro"
        weight="bold"
        color="on-primary"
        maxFontSizeMultiplier={1.4}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    )}
  </View>
);

export default Badge;
