import clsx from 'clsx';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import Typography from '../components/Typography';

const useZeroCount = () => 0;

const TabButton = ({tab, isSelected, onPress}) => {
  const {name, icon, useBadgeCount = useZeroCount} = tab;
  const badgeCount = useBadgeCount();
  const color = isSelected ? 'link' : 'text-secondary';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} new` : name}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pb-1 pt-2">
      <View
        className={clsx(
          'h-[30px] w-14 items-center justify-center rounded-full',
          isSelected ? 'bg-primary-soft' : 'bg-transparent',
        )}>
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        {badgeCount > 0 && (
          <Badge
            isAlert
            count={badgeCount}
            className="absolute -top-0.5 left-[34px]"
          />
        )}
      </View>
      <Typography
        variant="micro"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1.4}>
        {name}
      </Typography>
    </Touchable>
  );
};

/** Each of tabs is {name, icon, useBadgeCount}. */
const TabBar = ({tabs, state, navigation}) => {
  const insets = useSafeAreaInsets();

  const handlePress = route => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={tabs[index]}
          isSelected={index === state.index}
          onPress={() => handlePress(route)}
        />
      ))}
    </View>
  );
};

export default TabBar;
