const {
  expectNoToast,
  getButton,
  openHistory,
  scriptTranscripts,
} = require('../support/callActions');
const {
  completeCallWithDana,
  leaveVoicemail,
  openSam,
  scriptDialogue,
} = require('../support/callDemoData');
const {captureLoadStates} = require('../support/captureLoadStates');
const {captureScreen} = require('../support/captureScreen');
const {expect, setAirplaneMode, test} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');
const {requestServer} = require('../support/serverApi');

const RECORD_REQUEST = /\/calls\/[\w-]+$/;
const TRANSCRIPT_REQUEST = /\/transcript$/;

test('transcripts and voicemail', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await scriptDialogue(organization, 'pending');
  await completeCallWithDana(organization, sam);
  await openHistory(sam);
  await getButton(sam, /^Transcript of/).click();
  await expect(sam.getByText('Transcribing this call')).toBeVisible();
  await captureScreen(sam, 'transcript-pending');
  await scriptDialogue(organization);
  await sam.getByRole('textbox', {name: 'Search this call'}).fill('invoice');
  await getButton(sam, 'Next match').click();
  await expectNoToast(sam);
  await captureScreen(sam, 'transcript');
  await sam.getByRole('textbox', {name: 'Search this call'}).fill('refund');
  await captureScreen(sam, 'transcript-no-matches');
  await getButton(sam, 'Back').click();

  await leaveVoicemail(organization, await openPhone(organization.users[1]));
  await expect(getButton(sam, /^New voicemail/)).toBeVisible();
  await captureScreen(sam, 'calls-voicemail');
  await captureLoadStates(sam, 'voicemail-transcript', TRANSCRIPT_REQUEST, () =>
    getButton(sam, /^New voicemail/).click(),
  );
  await getButton(sam, 'Retry').click();
  await expect(sam.getByText(/^Hi Sam/)).toBeVisible();
  await captureScreen(sam, 'voicemail');
  await setAirplaneMode(sam, true);
  await captureScreen(sam, 'voicemail-offline');
  await getButton(sam, 'Back').click();
  await getButton(sam, /^Transcript of/).click();
  await captureScreen(sam, 'transcript-offline');
  await getButton(sam, 'Back').click();
  await setAirplaneMode(sam, false);
  await getButton(sam, /^New voicemail/).click();
  await getButton(sam, 'Delete voicemail').click();
  await captureScreen(sam, 'voicemail-delete');
  await getButton(sam, 'Cancel').click();

  const user = organization.users[0];
  const {calls} = await requestServer('GET', '/calls', {user});
  await requestServer('DELETE', `/calls/${calls[0].id}/voicemail`, {user});
  await expect(sam.getByText('No voicemail')).toBeVisible();
  await captureScreen(sam, 'voicemail-empty');
});

test('a transcript at 200% text', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await completeCallWithDana(organization, sam);
  await enlargeText(sam);
  await openHistory(sam);
  await getButton(sam, /^Transcript of/).click();

  await expect(getButton(sam, 'Share TXT')).toBeVisible();
  await expectNoToast(sam);
  await captureScreen(sam, 'transcript-large-text');
  await sam.getByRole('textbox', {name: 'Search this call'}).fill('invoice');
  await captureScreen(sam, 'transcript-search-large-text');
});

test('transcript states', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await scriptDialogue(organization, 'failed');
  await completeCallWithDana(organization, sam);
  await openHistory(sam);
  await expectNoToast(sam);
  await sam.route(TRANSCRIPT_REQUEST, () => {});
  await getButton(sam, /^Transcript of/).click();
  await captureScreen(sam, 'transcript-loading');
  await getButton(sam, 'Back').click();
  await sam.route(TRANSCRIPT_REQUEST, route => route.abort());
  await getButton(sam, /^Transcript of/).click();
  await captureScreen(sam, 'transcript-failed');
  await sam.unroute(TRANSCRIPT_REQUEST);
  await getButton(sam, 'Retry').click();
  await expect(sam.getByText('Transcript unavailable')).toBeVisible();
  await captureScreen(sam, 'transcript-unavailable');
});

test('a transcript without speech', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await scriptTranscripts(organization, {outcome: 'ready'});
  await completeCallWithDana(organization, sam);
  await openHistory(sam);
  await getButton(sam, /^Transcript of/).click();

  await expect(sam.getByText('Nothing to transcribe')).toBeVisible();
  await expectNoToast(sam);
  await captureScreen(sam, 'transcript-empty');
});

test('voicemail states', async ({openPhone}) => {
  const {sam} = await openSam(openPhone, {
    preparePage: page =>
      page.addInitScript(() => {
        window.pushScript = {};
      }),
  });
  const openVoicemailWith = async handleRequest => {
    await sam.route(RECORD_REQUEST, handleRequest);
    await sam.evaluate(() =>
      window.ringwell.services.fakePushService.emitOpen({
        category: 'voicemail',
        callId: crypto.randomUUID(),
      }),
    );
    await expect(sam.getByRole('heading', {name: 'Voicemail'})).toBeVisible();
  };

  await openVoicemailWith(() => {});
  await captureScreen(sam, 'voicemail-loading');
  await getButton(sam, 'Back').click();
  await openVoicemailWith(route => route.abort());
  await expect(getButton(sam, 'Retry')).toBeVisible();
  await captureScreen(sam, 'voicemail-failed');
});
