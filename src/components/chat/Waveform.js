import {useState} from 'react';
import {View} from 'react-native';
import {useColors} from '../../hooks/useColors';
import {MAX_WAVEFORM_VALUE, resamplePeaks} from '../../utils/chat/waveform';

const BAR_PITCH = 5;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;

const getBarHeight = value =>
  MIN_BAR_HEIGHT +
  ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * value) / MAX_WAVEFORM_VALUE;

/** Draws as many bars as fit. Those past `progress` (0 to 1) are dimmed. */
const Waveform = ({values, progress = 1, color = 'link'}) => {
  const [width, setWidth] = useState(0);
  const backgroundColor = useColors()[color];
  const bars = resamplePeaks(values, Math.floor(width / BAR_PITCH));

  return (
    <View
      aria-hidden
      className="pointer-events-none h-6 flex-1 flex-row items-center gap-0.5 overflow-hidden"
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {bars.map((value, index) => (
        <View
          key={index}
          className={
            index < progress * bars.length
              ? 'w-[3px] rounded-full opacity-100'
              : 'w-[3px] rounded-full opacity-40'
          }
          style={{height: getBarHeight(value), backgroundColor}}
        />
      ))}
    </View>
  );
};

export default Waveform;
