import clamp from 'lodash/clamp';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {useServices} from '../../hooks/useRuntime';
import Typography from '../Typography';

const LABEL_HEIGHT = 14;
const ADJUSTMENTS = {increment: 1, decrement: -1};
const ACCESSIBILITY_ACTIONS = Object.keys(ADJUSTMENTS).map(name => ({name}));

/** The strip of section titles at a list's edge. Touching or dragging along it calls onSelect(index). */
const SectionIndex = ({titles, onSelect}) => {
  const {haptics} = useServices();
  const [availableHeight, setAvailableHeight] = useState(0);
  const selectedIndexRef = useRef(-1);
  const height = Math.min(availableHeight, titles.length * LABEL_HEIGHT);
  // A strip with more titles than fit shows every second or third one.
  const step = Math.ceil((titles.length * LABEL_HEIGHT) / Math.max(height, 1));

  const selectIndex = requestedIndex => {
    const index = clamp(requestedIndex, 0, titles.length - 1);
    if (index !== selectedIndexRef.current) {
      selectedIndexRef.current = index;
      haptics.triggerFeedback('selection');
      onSelect(index);
    }
  };
  const handleMove = ({nativeEvent}) =>
    selectIndex(Math.floor((nativeEvent.locationY / height) * titles.length));
  const handleGrant = event => {
    selectedIndexRef.current = -1;
    handleMove(event);
  };

  return (
    <View
      className="w-6 justify-center"
      onLayout={({nativeEvent}) =>
        setAvailableHeight(nativeEvent.layout.height)
      }>
      <View
        accessible
        role="slider"
        aria-label="Jump to letter"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          selectIndex(
            selectedIndexRef.current + ADJUSTMENTS[nativeEvent.actionName],
          )
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        pointerEvents="box-only"
        className="items-center justify-between"
        style={{height}}>
        {titles
          .filter((_, index) => index % step === 0)
          .map(title => (
            <Typography
              key={title}
              variant="micro"
              weight="semibold"
              color="link"
              allowFontScaling={false}>
              {title}
            </Typography>
          ))}
      </View>
    </View>
  );
};

export default SectionIndex;
