import {createStore} from 'zustand/vanilla';
import {MAX_RECORDING_MS} from '../../utils/chat/limits';
import {buildWaveform} from '../../utils/chat/waveform';

/** A shorter recording was a tap, not a press-and-hold. */
export const MIN_RECORDING_MS = 700;

const IDLE = {conversationId: null, durationMs: 0, levels: []};

/**
 * Records one voice message at a time. However a recording ends, it becomes
 * part of the conversation's draft, until the user sends or discards it.
 */
export const createRecordingStore = ({services, stores, onDispose}) =>
  createStore((set, get) => {
    const {audioRecorder, fileSystem, errorReporter} = services;
    let recorderStart = null;

    const stopRecorder = async () => {
      set(IDLE);
      await recorderStart;
      return audioRecorder.stop();
    };

    const cancelRecording = async () => {
      if (get().conversationId) {
        const {uri} = await stopRecorder();
        await fileSystem.deleteFile(uri);
      }
    };

    /** Resolves to true when the recording was too short to keep. */
    const finishRecording = async () => {
      const {conversationId, durationMs, levels} = get();
      if (!conversationId) {
        return false;
      }
      if (durationMs < MIN_RECORDING_MS) {
        await cancelRecording();
        return true;
      }
      await stores.drafts.getState().saveRecording(conversationId, {
        file: await stopRecorder(),
        durationSec: Math.round(Math.min(durationMs, MAX_RECORDING_MS) / 1000),
        waveform: buildWaveform(levels),
      });
      return false;
    };

    const interruptRecording = () =>
      finishRecording().catch(errorReporter.reportError);

    const handleProgress = ({durationMs, level}) => {
      if (get().conversationId) {
        set(({levels}) => ({durationMs, levels: [...levels, level]}));
      }
      if (durationMs >= MAX_RECORDING_MS) {
        interruptRecording();
      }
    };

    const startRecorder = async () => {
      await stores.playback.getState().stopPlayback();
      await audioRecorder.start({onProgress: handleProgress});
    };

    onDispose(() => cancelRecording().catch(errorReporter.reportError));
    onDispose(
      services.appState.subscribe(isActive => isActive || interruptRecording()),
    );

    return {
      ...IDLE,
      finishRecording,
      interruptRecording,

      startRecording: async conversationId => {
        set({...IDLE, conversationId});
        recorderStart = startRecorder();
        try {
          await recorderStart;
        } catch (error) {
          set(IDLE);
          throw error;
        }
      },
    };
  });
