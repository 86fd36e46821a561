import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStores} from '../useRuntime';

/** Ends recording and playback when the screen loses focus. */
export const useStopAudioOnBlur = () => {
  const {recording, playback} = useStores();

  useFocusEffect(
    useCallback(
      () => () => {
        recording.getState().interruptRecording();
        playback.getState().stopPlayback();
      },
      [recording, playback],
    ),
  );
};
