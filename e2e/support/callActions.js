const {TONES_HZ, withTone} = require('./callAudio');
const {expect, openTab} = require('./fixtures');
const {requestServer} = require('./serverApi');

const getButton = (page, name) =>
  page.getByRole('button', {name, exact: typeof name === 'string'});

const getSwitch = (page, name) => page.getByRole('switch', {name, exact: true});

const getCallStatusText = (page, text) =>
  page.getByRole('status').getByText(text);

/** Opens a phone for each user, whose microphone plays the tone of that user's first name. */
const openTonePhones = (openPhone, users) =>
  Promise.all(
    users.map(user =>
      openPhone(user, withTone(user.name.split(' ')[0].toLowerCase())),
    ),
  );

const typeNumber = async (page, digits) => {
  await openTab(page, 'Calls');
  await page.getByRole('tab', {name: 'Keypad'}).click();
  for (const digit of digits) {
    await getButton(page, digit).click();
  }
};

const dialNumber = async (page, digits) => {
  await typeNumber(page, digits);
  await getButton(page, 'Call').click();
};

const answerCall = async page => {
  await getButton(page, 'Accept').click();
  await expect(getSwitch(page, 'Hold')).toBeEnabled();
  await expect(getButton(page, 'Accept')).toHaveCount(0);
};

const waitForCallDuration = (page, durationSec) =>
  expect
    .poll(
      async () =>
        Number((await page.getByRole('timer').textContent()).slice(-2)),
      {intervals: [250]},
    )
    .toBeGreaterThanOrEqual(durationSec);

const expectPlayback = page =>
  expect
    .poll(
      () =>
        page.evaluate(
          () =>
            window.ringwell.session.getState().stores.playback.getState()
              .positionMs,
        ),
      {intervals: [100]},
    )
    .toBeGreaterThan(0);

const openHistory = async page => {
  await openTab(page, 'Calls');
  await page.getByRole('tab', {name: 'History'}).click();
};

const expectNoCallScreen = page =>
  expect(getButton(page, /^(End call|Accept|Return to call.*)$/)).toHaveCount(
    0,
  );

const expectNoToast = page => expect(page.getByRole('alert')).toHaveCount(0);

const countDecodedFrames = (page, name) =>
  page
    .getByRole('img', {name: `Video of ${name}`})
    .locator('video')
    .evaluate(video => video.getVideoPlaybackQuality().totalVideoFrames);

const readSystemCallLog = page =>
  page.evaluate(() => window.ringwell.services.systemCalls.log);

/** timeouts is any of {ringMs, parkMs, reconnectMs}. They apply to calls that start afterwards. */
const setCallTimeouts = (organization, timeouts) =>
  requestServer('PUT', `/dev/organizations/${organization.id}/call-timeouts`, {
    body: timeouts,
  });

/** script is {outcome, lines}. It decides what the dev speech engine hears in the organization's calls. */
const scriptTranscripts = (organization, script) =>
  requestServer(
    'PUT',
    `/dev/organizations/${organization.id}/transcript-script`,
    {body: {lines: [], ...script}},
  );

const listCarrierCalls = async organization => {
  const query = new URLSearchParams({
    number: organization.companyNumbers[0].e164,
  });
  return (await requestServer('GET', `/dev/voice/calls?${query}`)).calls;
};

/** Drives one call of the dev carrier, as the customer. */
const createCustomerCall = (organization, callId) => {
  const readCall = async () =>
    (await listCarrierCalls(organization)).find(call => call.id === callId);
  const sendCommand = (command, body = {}) =>
    requestServer('POST', `/dev/voice/calls/${callId}/${command}`, {body});
  const listAudiblePeople = async () => {
    const {frequencies} = await readCall();
    return Object.keys(TONES_HZ).filter(name =>
      frequencies.some(
        frequencyHz => Math.abs(frequencyHz - TONES_HZ[name]) < 40,
      ),
    );
  };
  return {
    readCall,
    sendCommand,
    expectToHear: names => expect.poll(listAudiblePeople).toEqual(names),
    expectState: state =>
      expect.poll(async () => (await readCall()).state).toBe(state),
  };
};

/** customer is {e164, tone, callerName}. It calls the organization's first number. */
const placeCustomerCall = async (organization, {e164, tone, callerName}) => {
  const {id} = await requestServer('POST', '/dev/voice/calls', {
    body: {
      from: e164,
      to: organization.companyNumbers[0].e164,
      callerName,
      toneHz: TONES_HZ[tone],
    },
  });
  return createCustomerCall(organization, id);
};

/** Waits until the organization has dialed e164, and resolves to that ringing call. */
const waitForCustomerCall = async (organization, e164) => {
  const findCall = async () =>
    (await listCarrierCalls(organization)).find(
      call => call.customerNumber === e164 && call.state === 'ringing',
    );
  await expect.poll(findCall).toBeDefined();
  return createCustomerCall(organization, (await findCall()).id);
};

module.exports = {
  answerCall,
  countDecodedFrames,
  dialNumber,
  expectNoCallScreen,
  expectNoToast,
  expectPlayback,
  getButton,
  getCallStatusText,
  getSwitch,
  openHistory,
  openTonePhones,
  placeCustomerCall,
  readSystemCallLog,
  scriptTranscripts,
  setCallTimeouts,
  typeNumber,
  waitForCallDuration,
  waitForCustomerCall,
};
