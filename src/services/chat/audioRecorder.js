import {stat} from '@dr.pogodin/react-native-fs';
import {
  AudioEncoderAndroidType,
  OutputFormatAndroidType,
  createSound,
} from 'react-native-nitro-sound';
import {createCachePath} from '../fileCache';
import {toFileUri} from '../filePaths';

const PROGRESS_INTERVAL_SEC = 0.1;
// Android's MediaRecorder fails to stop before it has encoded any audio.
const ENCODER_START_MS = 500;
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
  let durationMs = 0;

  const stopRecorder = async () => {
    try {
      await sound.stopRecorder();
    } catch (error) {
      // A failed stop leaves the library's progress timer running, and a second one ends it.
      await sound.stopRecorder();
      if (durationMs >= ENCODER_START_MS) {
        throw error;
      }
    }
  };

  return {
    /** `onProgress` receives `{durationMs, level}`, with a level of 0 to 1. */
    start: async ({onProgress}) => {
      path = await createCachePath('.m4a');
      durationMs = 0;
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      sound.addRecordBackListener(({currentPosition, currentMetering}) => {
        durationMs = currentPosition;
        onProgress({durationMs, level: toLevel(currentMetering ?? SILENCE_DB)});
      });
      await sound.startRecorder(path, AAC_SPEECH_SETTINGS, true);
    },

    /** Resolves to the recording as a LocalFile. One shorter than ENCODER_START_MS may not play. */
    stop: async () => {
      sound.removeRecordBackListener();
      await stopRecorder();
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
