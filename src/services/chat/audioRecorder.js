import {mkdir, stat} from '@dr.pogodin/react-native-fs';
import {
  AudioEncoderAndroidType,
  OutputFormatAndroidType,
  createSound,
} from 'react-native-nitro-sound';
import {createId} from '../../utils/createId';
import {toFileUri} from './filePaths';
import {CACHE_DIRECTORY} from './fileSystem';

const PROGRESS_INTERVAL_SEC = 0.1;
const SILENCE_DB = -50;
const AAC_SPEECH_SETTINGS = {
  AVFormatIDKeyIOS: 'aac',
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AudioChannels: 1,
  AudioSamplingRate: 44100,
  AudioEncodingBitRate: 64000,
};

const toLevel = decibels => Math.max(0, 1 - decibels / SILENCE_DB);

export const createAudioRecorder = () => {
  const sound = createSound();
  let path = null;

  return {
    /** `onProgress` receives `{durationMs, level}`, with a level of 0 to 1. */
    start: async ({onProgress}) => {
      await mkdir(CACHE_DIRECTORY);
      path = `${CACHE_DIRECTORY}/${createId()}.m4a`;
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      sound.addRecordBackListener(({currentPosition, currentMetering}) =>
        onProgress({
          durationMs: currentPosition,
          level: toLevel(currentMetering ?? SILENCE_DB),
        }),
      );
      await sound.startRecorder(path, AAC_SPEECH_SETTINGS, true);
    },

    /** Resolves to the recording as a LocalFile. */
    stop: async () => {
      sound.removeRecordBackListener();
      await sound.stopRecorder();
      const {size} = await stat(path);
      return {
        uri: toFileUri(path),
        name: 'Voice message.m4a',
        mimeType: 'audio/mp4',
        sizeBytes: size,
      };
    },
  };
};
