import {createStore} from 'zustand/vanilla';

const EMPTY_STATE = {qrCode: null, isExpired: false, error: null};

/** The code that signs this user in on another phone: {imageUri, expiresAt}. It is never cached. */
export const createQrCodeStore = ({api: {devicesApi}, onDispose}) =>
  createStore(set => {
    let expiryTimer = null;
    let latestRequestId = 0;

    const discardQrCode = () => {
      latestRequestId++;
      clearTimeout(expiryTimer);
      set(EMPTY_STATE);
    };

    const showQrCode = ({image, expiresInSec}) => {
      const lifetimeMs = expiresInSec * 1000;
      expiryTimer = setTimeout(
        () => set({qrCode: null, isExpired: true}),
        lifetimeMs,
      );
      set({
        qrCode: {
          imageUri: `data:image/png;base64,${image}`,
          expiresAt: Date.now() + lifetimeMs,
        },
      });
    };

    onDispose(discardQrCode);

    return {
      ...EMPTY_STATE,
      discardQrCode,

      createQrCode: async () => {
        discardQrCode();
        const requestId = latestRequestId;
        try {
          const response = await devicesApi.createQrCode();
          if (requestId === latestRequestId) {
            showQrCode(response);
          }
        } catch (error) {
          if (requestId === latestRequestId) {
            set({error});
          }
        }
      },
    };
  });
