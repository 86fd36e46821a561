import {useEffect} from 'react';
import {View} from 'react-native';
import {useStores} from '../../hooks/useRuntime';
import AudioPlayer from '../chat/AudioPlayer';

/** Plays a voicemail or a greeting in a Card, and stops when it leaves the screen. */
const RecordingPlayer = playerProps => {
  const {playback} = useStores();

  useEffect(
    () => () => {
      playback.getState().stopPlayback();
    },
    [playback, playerProps.id],
  );

  return (
    <View className="px-3.5 py-2">
      <AudioPlayer {...playerProps} />
    </View>
  );
};

export default RecordingPlayer;
