import {useRef} from 'react';
import {View} from 'react-native';
import {useStore, useStores} from '../../hooks/useRuntime';
import {selectHasCall} from '../../stores/call/callSelectors';
import {formatTimer} from '../../utils/formatTime';
import {showErrorToast, showToast} from '../../utils/showToast';
import Icon from '../Icon';
import Spinner from '../Spinner';
import Touchable from '../Touchable';
import Typography from '../Typography';
import Waveform from './Waveform';

const FLAT_WAVEFORM = [0];

/**
 * Play button, waveform and time. `getUri` resolves to a local file. Tapping
 * the waveform of the active sound seeks.
 */
const AudioPlayer = ({
  id,
  getUri,
  durationSec = 0,
  waveform = FLAT_WAVEFORM,
  label = 'voice message',
  color = 'link',
  timeColor = 'text-secondary',
  onLongPress,
}) => {
  const stores = useStores();
  const trackWidthRef = useRef(1);
  const pressOffsetRef = useRef(0);
  const status = useStore('playback', state =>
    state.activeId === id ? state.status : 'idle',
  );
  const positionSec = useStore('playback', state =>
    state.activeId === id ? state.positionMs / 1000 : 0,
  );
  const isStarted = status === 'playing' || status === 'paused';

  // Playback would replace the audio session of a call on iOS.
  const handleToggle = () => {
    if (selectHasCall(stores.calls.getState())) {
      showToast('You can play this after your call.');
    } else {
      stores.playback
        .getState()
        .togglePlayback({id, getUri})
        .catch(showErrorToast);
    }
  };

  const handleTrackPress = () => {
    const fraction = pressOffsetRef.current / trackWidthRef.current;
    if (isStarted) {
      stores.playback.getState().seekPlayback(fraction * durationSec * 1000);
    } else {
      handleToggle();
    }
  };

  return (
    <View className="min-h-11 grow flex-row items-center pr-3.5">
      <Touchable
        aria-label={`${status === 'playing' ? 'Pause' : 'Play'} ${label}`}
        onPress={handleToggle}
        onLongPress={onLongPress}
        className="h-11 w-11 items-center justify-center">
        {status === 'loading' ? (
          <Spinner color={color} />
        ) : (
          <Icon
            name={status === 'playing' ? 'pause' : 'play'}
            size={20}
            color={color}
          />
        )}
      </Touchable>
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPressIn={({nativeEvent}) =>
          (pressOffsetRef.current = nativeEvent.locationX)
        }
        onPress={handleTrackPress}
        onLongPress={onLongPress}
        onLayout={({nativeEvent}) =>
          (trackWidthRef.current = nativeEvent.layout.width)
        }
        className="h-11 flex-1 flex-row items-center">
        <Waveform
          values={waveform}
          color={color}
          progress={isStarted ? positionSec / durationSec : 1}
        />
      </Touchable>
      <Typography
        variant="caption"
        color={timeColor}
        isTabular
        className="pl-2">
        {formatTimer(isStarted ? positionSec : durationSec)}
      </Typography>
    </View>
  );
};

export default AudioPlayer;
