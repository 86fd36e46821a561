import {View} from 'react-native';
import {useStore} from '../../../hooks/useRuntime';
import {
  MAX_WAVEFORM_VALUE,
  WAVEFORM_BAR_COUNT,
} from '../../../utils/chat/waveform';
import {formatTimer} from '../../../utils/formatTime';
import Typography from '../../Typography';
import Waveform from '../Waveform';

const SILENCE = Array(WAVEFORM_BAR_COUNT).fill(0);

/** Covers the input, which keeps its focus and keyboard, while recording. */
const RecordingIndicator = () => {
  const durationMs = useStore('recording', state => state.durationMs);
  const levels = useStore('recording', state => state.levels);
  const recentValues = [...SILENCE, ...levels.slice(-WAVEFORM_BAR_COUNT)]
    .slice(-WAVEFORM_BAR_COUNT)
    .map(level => level * MAX_WAVEFORM_VALUE);

  return (
    <View className="absolute inset-0 justify-end bg-background">
      <View
        accessible
        role="timer"
        aria-label="Recording"
        className="min-h-11 flex-row items-center gap-2 rounded-[22px] bg-danger-soft px-4">
        <View className="h-2.5 w-2.5 rounded-full bg-danger" />
        <Typography
          variant="secondary"
          weight="semibold"
          color="danger"
          isTabular>
          {formatTimer(durationMs / 1000)}
        </Typography>
        <Waveform values={recentValues} color="danger" />
      </View>
    </View>
  );
};

export default RecordingIndicator;
