import {selectCallMedia} from '../callMediaStore';
import {createCallTestContext} from './createCallTestContext';

/** Returns a call test context in which call-1 is active and its peer connection is connected. */
export const createConnectedCall = async offerOverrides => {
  const context = createCallTestContext();
  context.receiveCall({state: 'active'});
  await context.receiveOffer(offerOverrides);
  const [peerConnection] = context.services.webRtc.peerConnections;
  peerConnection.changeState('connected');
  const getMedia = () =>
    selectCallMedia(context.stores.callMedia.getState(), 'call-1');
  return {...context, peerConnection, getMedia};
};
