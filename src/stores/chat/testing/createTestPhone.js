import {Buffer} from 'node:buffer';
import mapValues from 'lodash/mapValues';
import {ApiError} from '../../../api/ApiError';
import {
  TEST_USER,
  createMemoryStorage,
  createTestContext,
} from '../../../testing/createTestContext';
import {buildFeedRows, toPendingMessage} from '../../../utils/chat/feedRows';
import {createChatStores} from '..';
import {CACHE_WRITE_DELAY_MS} from '../createThrottledWriter';
import {selectDraft} from '../drafts/draftTable';
import {CONVERSATION_ID, createFakeChatServer} from './createFakeChatServer';

export const MAX_VALUE_SIZE_BYTES = 2000000;

/** Runs every promise callback that is ready. Requires fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Fails to read a value over 2 MB, as Android does. */
const createAndroidStorage = () => {
  const storage = createMemoryStorage();
  return {
    ...storage,
    getItem: async key => {
      const value = await storage.getItem(key);
      if (Buffer.byteLength(value ?? '') > MAX_VALUE_SIZE_BYTES) {
        throw new Error(
          `Value of ${key} exceeds ${MAX_VALUE_SIZE_BYTES} bytes`,
        );
      }
      return value;
    },
  };
};

const createFakeDeviceServices = ({storage, storedFileIds, launchCount}) => ({
  storage,
  fileSystem: {
    createUploadPart: async file => file,
    saveOutboxFile: jest.fn(async id => storedFileIds.add(id)),
    // iOS can move the app's directory between launches.
    getOutboxFileUri: async id => `file:///launch-${launchCount}/${id}`,
    deleteOutboxFile: jest.fn(async id => storedFileIds.delete(id)),
    deleteOutboxFiles: jest.fn(async () => storedFileIds.clear()),
    deleteFile: jest.fn(async () => {}),
    downloadFile: jest.fn(async () => 'file:///cache/download'),
  },
  audioRecorder: {
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => ({
      uri: 'file:///recording.m4a',
      name: 'Voice message.m4a',
    })),
  },
  audioPlayer: {
    play: jest.fn(async () => {}),
    pause: jest.fn(async () => {}),
    resume: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
  },
});

/**
 * The chat stores of one phone, connected to a fake server. While `isDelayed`,
 * frames and responses wait in `inFlight` as `{kind, deliver, drop}`. Each
 * upload waits in `uploads` until the test resolves or rejects it.
 */
export const createTestPhone = async ({
  conversationFields,
  isOnline = true,
} = {}) => {
  const phone = {
    storage: createAndroidStorage(),
    storedFileIds: new Set(),
    launchCount: 0,
    isDelayed: false,
    inFlight: [],
    uploads: [],
  };

  const transmitPacket = packet =>
    phone.isDelayed
      ? phone.inFlight.push(packet)
      : Promise.resolve().then(packet.deliver);

  const publishEvent = (type, data) => {
    const {socket} = phone.context;
    if (socket.isOpen) {
      transmitPacket({
        kind: 'event',
        deliver: () => socket.isOpen && socket.receiveFrame(type, data),
      });
    }
  };

  phone.server = createFakeChatServer({
    userId: TEST_USER.id,
    publish: publishEvent,
    fields: conversationFields,
  });

  const createRequest = operation =>
    jest.fn(
      (...parameters) =>
        new Promise((resolve, reject) => {
          const drop = () => reject(new ApiError({code: 'network_error'}));
          if (!phone.context.socket.isOpen) {
            drop();
            return;
          }
          const response = operation(...parameters);
          transmitPacket({
            kind: 'response',
            deliver: () => resolve(response),
            drop,
          });
        }),
    );

  const createApi = () => ({
    ...mapValues(phone.server.operations, operations =>
      mapValues(operations, createRequest),
    ),
    channels: {},
    files: {
      uploadFile: request =>
        new Promise((resolve, reject) =>
          phone.uploads.push({...request, resolve, reject}),
        ),
    },
  });

  const runOnStores = actionName =>
    Object.values(phone.stores).map(store => store.getState()[actionName]?.());

  /** Starts the app offline, with what an earlier run has stored. */
  phone.launch = async () => {
    phone.context?.dispose();
    phone.launchCount += 1;
    const context = createTestContext({
      api: createApi(),
      services: createFakeDeviceServices(phone),
      isOnline: false,
    });
    const {send} = context.socket;
    context.socket.send = (type, data) => {
      const isSent = send(type, data);
      if (isSent) {
        transmitPacket({
          kind: 'frame',
          deliver: () => phone.server.handleFrame(type, data),
        });
      }
      return isSent;
    };
    phone.context = context;
    phone.stores = Object.assign(context.stores, createChatStores(context));
    await Promise.all(runOnStores('hydrate'));
    await flushPromises();
  };

  /** Launches again once the throttled cache writes have run. */
  phone.relaunchOffline = async () => {
    await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);
    await phone.launch();
  };

  phone.connect = async () => {
    phone.context.socket.isOpen = true;
    runOnStores('synchronize');
    await flushPromises();
  };

  /** The next call of `request`, an API function, fails while the socket stays open. */
  phone.failNextRequest = request => {
    phone.stores.connection.setState({status: 'online'});
    request.mockRejectedValueOnce(new ApiError({code: 'network_error'}));
  };

  /** Drops everything that is in flight. */
  phone.disconnect = () => {
    phone.context.socket.isOpen = false;
    phone.inFlight.splice(0).forEach(packet => packet.drop?.());
  };

  phone.getConversation = () =>
    phone.stores.conversations.getState().conversationsById[CONVERSATION_ID];

  phone.getThread = () =>
    phone.stores.messages.getState().threadsById[CONVERSATION_ID];

  phone.getDraft = () =>
    selectDraft(CONVERSATION_ID)(phone.stores.drafts.getState());

  phone.listEntries = () =>
    Object.values(phone.stores.outbox.getState().entries);

  /** The bubbles of the thread screen, as `{body, status}`. */
  phone.listBubbles = () =>
    buildFeedRows(
      phone.getThread(),
      phone.listEntries().map(entry => toPendingMessage(entry, TEST_USER.id)),
    )
      .flatMap(row => row.messages)
      .map(({body, status}) => ({body, status}));

  phone.listSentFrames = type =>
    phone.context.socket.sentFrames.filter(frame => frame.type === type);

  await phone.launch();
  await phone.connect();
  if (!isOnline) {
    phone.disconnect();
  }
  return phone;
};
