import {View} from 'react-native';
import Avatar from '../Avatar';
import Typography from '../Typography';

/** A call other than the current one. children are its chips, and footer goes below them. */
const CallCard = ({title, avatar, status, statusColor, footer, children}) => (
  <View className="mx-4 mb-0.5 mt-1 flex-row flex-wrap items-center justify-end gap-x-2 rounded-card bg-surface px-3 py-1.5">
    <View className="min-h-11 min-w-[112px] flex-1 flex-row items-center gap-2.5">
      <Avatar {...avatar} size={34} />
      <View className="flex-1">
        <Typography variant="secondary" weight="semibold" numberOfLines={1}>
          {title}
        </Typography>
        <Typography variant="caption" color={statusColor}>
          {status}
        </Typography>
      </View>
    </View>
    <View className="max-w-full flex-row flex-wrap justify-end gap-x-2">
      {children}
    </View>
    {footer}
  </View>
);

export default CallCard;
