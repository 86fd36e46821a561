import {View} from 'react-native';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useStores} from '../../../hooks/useRuntime';
import IconButton from '../../IconButton';
import AudioPlayer from '../AudioPlayer';

const RecordingPreview = ({
  conversationId,
  recording: {file, durationSec, waveform},
}) => {
  const {submitRecording, discardRecording} = useStores().drafts.getState();
  const {runAction} = useAsyncAction(action => action(conversationId));

  return (
    <View className="flex-row items-center gap-1.5 px-2.5 py-2">
      <IconButton
        variant="tonal"
        color="danger"
        icon="trash-outline"
        label="Discard recording"
        onPress={() => runAction(discardRecording)}
      />
      <View className="flex-1 rounded-[22px] bg-control-background">
        <AudioPlayer
          id={file.uri}
          label="recording"
          getUri={async () => file.uri}
          durationSec={durationSec}
          waveform={waveform}
        />
      </View>
      <IconButton
        variant="primary"
        icon="arrow-up"
        label="Send"
        onPress={() => runAction(submitRecording)}
      />
    </View>
  );
};

export default RecordingPreview;
