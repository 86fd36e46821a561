import {View} from 'react-native';
import {useColors} from '../../hooks/useColors';
import Typography from '../Typography';

/** Two short lines beside a vertical rule. */
const Quote = ({
  title,
  text,
  color = 'text-secondary',
  accentColor = 'link',
}) => (
  <View className="shrink flex-row gap-2">
    <View
      className="w-[3px] rounded-full opacity-60"
      style={{backgroundColor: useColors()[accentColor]}}
    />
    <View className="shrink">
      <Typography variant="label" color={accentColor} numberOfLines={1}>
        {title}
      </Typography>
      <Typography
        variant="label"
        weight="regular"
        color={color}
        numberOfLines={2}>
        {text}
      </Typography>
    </View>
  </View>
);

export default Quote;
