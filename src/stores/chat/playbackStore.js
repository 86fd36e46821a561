import {createStore} from 'zustand/vanilla';

const IDLE = {activeId: null, status: 'idle', positionMs: 0};

/** Plays one sound at a time. `status` is idle, loading, playing or paused. */
export const createPlaybackStore = ({services, onDispose}) =>
  createStore((set, get) => {
    const stopPlayback = async () => {
      const {status} = get();
      set(IDLE);
      if (status === 'playing' || status === 'paused') {
        await services.audioPlayer.stop();
      }
    };

    const startPlayback = async ({id, getUri}) => {
      const stopping = stopPlayback();
      set({activeId: id, status: 'loading'});
      const isCurrent = () => get().activeId === id;
      try {
        await stopping;
        const uri = await getUri();
        if (isCurrent()) {
          set({status: 'playing'});
          await services.audioPlayer.play(uri, {
            onProgress: ({positionMs}) => isCurrent() && set({positionMs}),
            onEnd: stopPlayback,
          });
        }
      } catch (error) {
        if (isCurrent()) {
          set(IDLE);
          throw error;
        }
      }
    };

    onDispose(stopPlayback);

    return {
      ...IDLE,
      stopPlayback,

      /** `getUri` resolves to a local file. Rejects when it cannot be played. */
      togglePlayback: async sound => {
        const {activeId, status} = get();
        if (activeId !== sound.id) {
          await startPlayback(sound);
        } else if (status === 'playing') {
          set({status: 'paused'});
          await services.audioPlayer.pause();
        } else if (status === 'paused') {
          set({status: 'playing'});
          await services.audioPlayer.resume();
        } else {
          await stopPlayback();
        }
      },

      seekPlayback: positionMs => {
        set({positionMs});
        return services.audioPlayer.seek(positionMs);
      },
    };
  });
