import {Platform} from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';

// Keys are callkeep's route types, AVAudioSession port types and CallAudioState route names.
const ROUTE_TYPES = {
  Phone: 'earpiece',
  Receiver: 'earpiece',
  EARPIECE: 'earpiece',
  Speaker: 'speaker',
  SPEAKER: 'speaker',
  Headset: 'headset',
  Headphones: 'headset',
  WIRED_HEADSET: 'headset',
  Bluetooth: 'bluetooth',
  BluetoothHFP: 'bluetooth',
  BluetoothA2DPOutput: 'bluetooth',
  BluetoothLE: 'bluetooth',
  CarAudio: 'bluetooth',
  BLUETOOTH: 'bluetooth',
};

const getRouteType = nativeType => ROUTE_TYPES[nativeType] ?? 'headset';

// On Android, turnScreenOff and turnScreenOn acquire and release the proximity wake lock.
const startProximitySensor = () =>
  Platform.OS === 'android'
    ? InCallManager.turnScreenOff()
    : InCallManager.startProximitySensor();

const stopProximitySensor = () =>
  Platform.OS === 'android'
    ? InCallManager.turnScreenOn()
    : InCallManager.stopProximitySensor();

/** The system call stack owns the audio route, so routes go through callkeep. */
export const createAudioRouting = () => {
  let isProximityEnabled = false;

  return {
    /** @returns {Promise<{id: string, type: 'earpiece'|'speaker'|'headset'|'bluetooth'}[]>} */
    listRoutes: async () => {
      const routes = await RNCallKeep.getAudioRoutes();
      return routes.map(({name, type}) => ({
        id: name,
        type: getRouteType(type),
      }));
    },

    selectRoute: (callId, route) => RNCallKeep.setAudioRoute(callId, route.id),

    subscribe: onRouteTypeChange => {
      const subscription = RNCallKeep.addEventListener(
        'didChangeAudioRoute',
        ({output}) => onRouteTypeChange(getRouteType(output)),
      );
      return () => subscription.remove();
    },

    /** While enabled, the screen turns off when the phone is held to the ear. */
    setProximityEnabled: isEnabled => {
      if (isEnabled === isProximityEnabled) {
        return;
      }
      isProximityEnabled = isEnabled;
      if (isEnabled) {
        startProximitySensor();
      } else {
        stopProximitySensor();
      }
    },

    setKeepScreenOn: isEnabled => InCallManager.setKeepScreenOn(isEnabled),
  };
};
