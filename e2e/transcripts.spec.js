const fs = require('node:fs/promises');
const {
  getButton,
  openHistory,
  placeCustomerCall,
  scriptTranscripts,
  expectPlayback,
} = require('./support/callActions');
const {withTone} = require('./support/callAudio');
const {
  completeCallWithDana,
  DANA,
  leaveVoicemail,
  openSam,
  scriptDialogue,
  VOICEMAIL_TEXT,
} = require('./support/callDemoData');
const {expect, openTab, test} = require('./support/fixtures');

const openTranscript = async page => {
  await openHistory(page);
  await getButton(page, 'Transcript of call with Dana Reed').click();
};

const openLongTranscript = async openPhone => {
  const {organization, sam} = await openSam(openPhone);
  await scriptTranscripts(organization, {
    lines: Array.from({length: 1000}, (_, index) => ({
      speakerNumber: DANA.e164,
      startMs: index * 3000,
      text: `Item ${index + 1} is in stock.`,
    })),
  });
  await completeCallWithDana(organization, sam);
  await openTranscript(sam);
  return sam;
};

test('acceptance 8: a search highlights "invoice", and Share TXT produces timestamped lines', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  await completeCallWithDana(organization, sam);
  await openTranscript(sam);

  await sam.getByRole('textbox', {name: 'Search this call'}).fill('invoice');
  await expect(sam.getByTestId(/highlight$/)).toHaveText([
    'invoice',
    'invoice',
    'invoice',
  ]);
  await getButton(sam, 'Next match').click();
  await expect(sam.getByText('2 of 3')).toBeVisible();

  const downloadPromise = sam.waitForEvent('download');
  await getButton(sam, 'Share TXT').click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^Call with Dana Reed .*\.txt$/);
  const lines = (await fs.readFile(await download.path(), 'utf8')).split('\n');
  expect(lines.slice(0, 2)).toEqual([
    '[00:02] Sam Ortiz: Northwind sales, this is Sam.',
    '[00:06] Dana Reed: Hi Sam, I am calling about the March invoice. It lists two installs.',
  ]);
});

test('a search reaches the last of 1,000 lines, of which few are mounted', async ({
  openPhone,
}) => {
  const sam = await openLongTranscript(openPhone);

  await sam.getByRole('textbox', {name: 'Search this call'}).fill('1000');

  await expect(sam.getByTestId('current-highlight')).toBeInViewport();
  expect(await sam.getByText(/is in stock/).count()).toBeLessThan(60);
});

test('the search bar moves from below the summary to the top as the text scrolls', async ({
  openPhone,
}) => {
  const sam = await openLongTranscript(openPhone);
  const summary = sam.getByRole('region', {name: 'Summary'});
  const searchField = sam.getByRole('textbox', {name: 'Search this call'});
  const getTop = async locator => (await locator.boundingBox()).y;
  await expect
    .poll(async () => (await getTop(searchField)) - (await getTop(summary)))
    .toBeGreaterThan(0);

  await searchField.fill('1000');

  await expect(summary).not.toBeInViewport();
  await expect(searchField).toBeInViewport({ratio: 1});
});

test('a search result opens the transcript at its line', async ({
  openPhone,
}) => {
  const sam = await openLongTranscript(openPhone);
  await expect(sam.getByRole('region', {name: 'Summary'})).toBeVisible();
  await getButton(sam, 'Back').click();
  await openTab(sam, 'Chats');
  await getButton(sam, /^Search/).click();
  await sam.getByRole('textbox').fill('item 640');

  await getButton(sam, /640/).click();

  await expect(
    sam.getByText('Item 640 is in stock.', {exact: true}),
  ).toBeInViewport({ratio: 1});
});

test('a pending transcript that fails shows "Transcript unavailable"', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  await scriptDialogue(organization, 'pending');
  await completeCallWithDana(organization, sam);
  await openTranscript(sam);
  await expect(sam.getByText('Transcribing this call')).toBeVisible();

  await scriptDialogue(organization, 'failed');

  await expect(sam.getByText('Transcript unavailable')).toBeVisible();
});

test('the ringing screen quotes the last call with that customer', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  await completeCallWithDana(organization, sam);
  await openTranscript(sam);
  await expect(sam.getByRole('region', {name: 'Summary'})).toBeVisible();

  await placeCustomerCall(organization, DANA);

  await expect(sam.getByText(/^Last call · /)).toBeVisible();
  await expect(sam.getByText(/^“.*invoice.*”$/)).toBeVisible();
});

test('an unanswered call leaves a voicemail that plays, and is then heard', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  await leaveVoicemail(
    organization,
    await openPhone(organization.users[1], withTone('mei')),
  );
  await openHistory(sam);
  await getButton(sam, 'New voicemail from Priya Nair').click();
  await expect(sam.getByText(VOICEMAIL_TEXT)).toBeVisible();

  await getButton(sam, 'Play voicemail').click();

  await expectPlayback(sam);
  await getButton(sam, 'Back').click();
  await expect(getButton(sam, 'Voicemail from Priya Nair')).toBeVisible();
});
