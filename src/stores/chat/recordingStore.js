import omit from 'lodash/omit';
import {createStore} from 'zustand/vanilla';
import {MAX_RECORDING_MS} from '../../utils/chat/limits';
import {buildWaveform} from '../../utils/chat/waveform';

/** A shorter recording was a tap, not a press-and-hold. */
export const MIN_RECORDING_MS = 700;

const IDLE = {conversationId: null, durationMs: 0, levels: []};

/**
 * Records one voice message at a time. However a recording ends, it waits in
 * `previewsById` until the user sends or discards it.
 */
export const createRecordingStore = ({services, stores, onDispose}) =>
  createStore((set, get) => {
    let recorderStart = null;

    const savePreview = (conversationId, preview) =>
      set(({previewsById}) => ({
        previewsById: {...previewsById, [conversationId]: preview},
      }));

    const removePreview = conversationId => {
      stores.playback.getState().stopPlayback();
      set(({previewsById}) => ({
        previewsById: omit(previewsById, conversationId),
      }));
    };

    /** Resolves to true when the recording was too short to keep. */
    const finishRecording = async () => {
      const {conversationId, durationMs, levels} = get();
      if (!conversationId) {
        return false;
      }
      set(IDLE);
      await recorderStart;
      const file = await services.audioRecorder.stop();
      if (durationMs < MIN_RECORDING_MS) {
        await services.fileSystem.deleteFile(file.uri);
        return true;
      }
      savePreview(conversationId, {
        file,
        durationSec: Math.round(Math.min(durationMs, MAX_RECORDING_MS) / 1000),
        waveform: buildWaveform(levels),
      });
      return false;
    };

    const handleProgress = ({durationMs, level}) => {
      if (get().conversationId) {
        set(({levels}) => ({durationMs, levels: [...levels, level]}));
      }
      if (durationMs >= MAX_RECORDING_MS) {
        finishRecording();
      }
    };

    const startRecorder = async () => {
      await stores.playback.getState().stopPlayback();
      await services.audioRecorder.start({onProgress: handleProgress});
    };

    onDispose(finishRecording);
    onDispose(
      services.appState.subscribe(isActive => isActive || finishRecording()),
    );

    return {
      ...IDLE,
      previewsById: {},
      finishRecording,
      interruptRecording: finishRecording,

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

      sendPreview: async conversationId => {
        const preview = get().previewsById[conversationId];
        const {file, ...audio} = preview;
        removePreview(conversationId);
        try {
          await stores.drafts
            .getState()
            .submitFiles(conversationId, [file], {kind: 'audio', ...audio});
        } catch (error) {
          savePreview(conversationId, preview);
          throw error;
        }
      },

      discardPreview: conversationId => {
        const {file} = get().previewsById[conversationId];
        removePreview(conversationId);
        return services.fileSystem.deleteFile(file.uri);
      },
    };
  });
