import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import Swipeable, {
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useServices} from '../../../hooks/useRuntime';
import Icon from '../../Icon';
import Typography from '../../Typography';

const COMMIT_DISTANCE = 64;

const ActionPanel = ({action: {icon, shortLabel}, className}) => (
  <View
    aria-hidden
    className={`w-[84px] items-center justify-center gap-1 ${className}`}>
    <Icon name={icon} size={20} color="on-primary" />
    <Typography
      variant="caption"
      weight="semibold"
      color="on-primary"
      maxFontSizeMultiplier={1.4}>
      {shortLabel}
    </Typography>
  </View>
);

/**
 * Runs `leftAction` or `rightAction` when the row is released far enough, and
 * closes. `children` receives `isSwiping()`, since a swipe also ends in a press.
 */
const SwipeActions = ({
  itemId,
  isEnabled,
  leftAction,
  rightAction,
  children,
}) => {
  const {haptics} = useServices();
  const swipeableRef = useRef(null);
  const isSwipingRef = useRef(false);

  useEffect(() => {
    if (isSwipingRef.current) {
      isSwipingRef.current = false;
      swipeableRef.current.reset();
    }
  }, [itemId]);

  const handleOpen = direction => {
    haptics.triggerFeedback('impact');
    swipeableRef.current.close();
    (direction === SwipeDirection.RIGHT ? leftAction : rightAction).onPress();
  };

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      leftThreshold={COMMIT_DISTANCE}
      rightThreshold={COMMIT_DISTANCE}
      overshootFriction={8}
      renderLeftActions={() => (
        <ActionPanel action={leftAction} className="bg-primary" />
      )}
      renderRightActions={() => (
        <ActionPanel action={rightAction} className="bg-comment" />
      )}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={() => (isSwipingRef.current = false)}>
      <View className="bg-background">
        {children(() => isSwipingRef.current)}
      </View>
    </Swipeable>
  );
};

export default SwipeActions;
