/** Runs in the page. Chromium drops only UDP packets, and a call would fall back to ICE-TCP. */
const dropTcpCandidates = () => {
  const {setRemoteDescription} = RTCPeerConnection.prototype;
  RTCPeerConnection.prototype.setRemoteDescription = function ({type, sdp}) {
    return setRemoteDescription.call(this, {
      type,
      sdp: sdp.replace(/^a=candidate:.* tcp .*\r\n/gm, ''),
    });
  };
};

/** Resolves to setPacketLoss(percent). Chromium throttles only WebRTC sockets that open after this call. */
const createPacketLossControl = async page => {
  const devTools = await page.context().newCDPSession(page);
  const setPacketLoss = packetLoss =>
    devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
      packetLoss,
    });
  await page.evaluate(dropTcpCandidates);
  await devTools.send('Network.enable');
  await setPacketLoss(0);
  return setPacketLoss;
};

module.exports = {createPacketLossControl};
