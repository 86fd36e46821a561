const {
  acceptCall,
  dialNumber,
  getButton,
  setCallTimeouts,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {openColleagueCall, openOffice} = require('./support/callOffice');
const {expect, setAirplaneMode, test} = require('./support/fixtures');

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

test('a call keeps its audio through a change of network', async ({
  openPhone,
}) => {
  const {rosa, ben} = await openColleagueCall(openPhone);

  await setAirplaneMode(ben, true);

  await setAirplaneMode(ben, false);

  await expectToHear(ben, ['rosa']);
  await expectToHear(rosa, ['ben']);
});

test('a call shows "Reconnecting" while its packets are lost, then has audio both ways', async ({
  openPhone,
}) => {
  const {rosa, ben} = await openOffice(openPhone, 2);
  const setPacketLoss = await createPacketLossControl(ben);
  await dialNumber(rosa, '201');
  await acceptCall(ben);
  await expectToHear(ben, ['rosa']);

  await setPacketLoss(100);
  await expect(ben.getByText('Reconnecting…')).toBeVisible();
  await expect(rosa.getByText('Waiting for them to reconnect…')).toBeVisible();
  await setPacketLoss(0);

  await expectToHear(ben, ['rosa']);
  await expectToHear(rosa, ['ben']);
  await expect(ben.getByText('Reconnecting…')).toHaveCount(0);
});

test('a call comes back after the app is relaunched', async ({openPhone}) => {
  const {rosa, ben} = await openColleagueCall(openPhone);

  await ben.reload();

  await expect(getButton(ben, 'End call')).toBeVisible();
  await expectToHear(ben, ['rosa']);
  await expectToHear(rosa, ['ben']);
});

test('a call whose other side stays away ends with a reason', async ({
  openPhone,
}) => {
  const {organization, rosa, ben} = await openOffice(openPhone, 2);
  await setCallTimeouts(organization, {reconnectMs: 5000});
  await dialNumber(rosa, '201');
  await acceptCall(ben);
  await expectToHear(rosa, ['ben']);

  await ben.close();

  await expect(
    rosa.getByText('the other person lost their connection'),
  ).toBeVisible();
});
