const {captureLoadStates} = require('../support/captureLoadStates');
const {captureScreen} = require('../support/captureScreen');
const {
  attachFiles,
  chooseMessageAction,
  confirmDialog,
  createPictures,
  getButton,
  getComposer,
  holdRecordButton,
  openChat,
  openChatInfo,
  pressButton,
  pressLong,
  sendMessage,
  startChat,
} = require('../support/chatActions');
const {
  createDirectChat,
  fillConversation,
  postMessage,
} = require('../support/chatApi');
const {
  createTeam,
  fillChannel,
  markAllRead,
} = require('../support/chatDemoData');
const {
  expect,
  refusePermission,
  setAirplaneMode,
  test,
} = require('../support/fixtures');

test('channel thread', async ({openPhone}) => {
  const team = await createTeam();
  const page = await openPhone(team.sam);
  await fillChannel(page, team);
  await openChat(page, 'field-team');
  await pressLong(page.getByTestId('file-bubble').getByRole('button'));
  await captureScreen(page, 'thread-message-actions');
  await pressButton(page, 'Reply');
  await expect(page.getByText('Replying to Lena Fischer')).toBeVisible();
  await getComposer(page).pressSequentially('Thanks @');
  await captureScreen(page, 'thread-reply-mention');
  await sendMessage(page, 'Thanks, reading it now');
  await holdRecordButton(page, 3);
  await captureScreen(page, 'thread-recording', {isMidGesture: true});
  await page.mouse.up();
  await expect(getButton(page, 'Play recording')).toBeVisible();
  await captureScreen(page, 'thread-channel');
  await pressButton(page, 'Discard recording');
  await pressButton(page, 'Photo 2 of 4');
  await captureScreen(page, 'image-viewer');
  await pressButton(page, 'Close');
  await openChatInfo(page);
  await captureScreen(page, 'channel-info');
  await captureLoadStates(page, 'shared-media', /\/attachments\?/, () =>
    page.getByRole('button', {name: 'Photos and files'}).click(),
  );
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', {name: /^Photo, /})).toHaveCount(4);
  await captureScreen(page, 'shared-photos');
  await page.getByRole('tab', {name: 'Files'}).click();
  await captureScreen(page, 'shared-files');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'shared-media-offline');
});

test('direct thread', async ({openPhone}) => {
  const {sam, max} = await createTeam();
  const chat = await createDirectChat(max, sam);
  const page = await openPhone(sam, {
    preparePage: newPage => newPage.clock.install(),
  });
  await startChat(page, 'Message a colleague');
  await captureScreen(page, 'new-chat');
  await page.getByRole('button', {name: /Maximiliane/}).click();
  await expect(getComposer(page)).toBeVisible();
  await captureScreen(page, 'thread-empty');
  await openChatInfo(page);
  await captureScreen(page, 'direct-info');
  await page.getByRole('button', {name: 'Photos and files'}).click();
  await expect(page.getByText('No photos yet')).toBeVisible();
  await captureScreen(page, 'shared-media-empty');
  await page.getByRole('tab', {name: 'Files'}).click();
  await expect(page.getByText('No files yet')).toBeVisible();
  await captureScreen(page, 'shared-files-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await postMessage(
    max,
    chat,
    'The plan is at https://northwind.example/projects/harbor-dental/floor-plan-revision-12, or call (202) 555-0143.',
  );
  await postMessage(max, chat, 'مرحبا، سأصل خلال عشر دقائق');
  await sendMessage(page, 'Wrong chat');
  await sendMessage(page, 'Got it, thanks');
  await chooseMessageAction(page, 'Wrong chat', 'Delete');
  await captureScreen(page, 'thread-delete');
  await confirmDialog(page, 'Delete');
  await chooseMessageAction(page, 'Got it, thanks', 'Edit');
  await captureScreen(page, 'thread-edit');
  await pressButton(page, 'Cancel edit');
  await pressButton(page, 'Attach');
  await captureScreen(page, 'thread-attach');
  await refusePermission(page, 'camera');
  await pressButton(page, 'Camera');
  await captureScreen(page, 'thread-camera-refused');
  await confirmDialog(page, 'Not now');
  await refusePermission(page, 'microphone');
  await getButton(page, 'Hold to record a voice message').hover();
  await page.mouse.down();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.mouse.up();
  await captureScreen(page, 'thread-microphone-refused');
  await confirmDialog(page, 'Not now');
  await attachFiles(page, 'Photos', await createPictures(page, 5));
  await getComposer(page).fill(
    'Here is the rack before and after, and the new cable run along the ceiling.',
  );
  await expect(page.getByText('5 of 10 photos')).toBeVisible();
  await captureScreen(page, 'thread-photos');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Send');
  await expect(page.getByText('Sending…')).toBeInViewport();
  await captureScreen(page, 'thread-sending');
  await page.clock.fastForward(60000);
  await captureScreen(page, 'thread-not-sent');
  await pressButton(page, 'Back');
  await captureScreen(page, 'chats-not-sent');
});

test('long unread thread', async ({openPhone}) => {
  const {sam, priya} = await createTeam();
  const chat = await createDirectChat(priya, sam);
  await fillConversation(chat, 80, sam);
  await markAllRead(sam);
  await fillConversation(chat, 30, priya);
  await postMessage(priya, chat, 'A very long message. '.repeat(190));
  const page = await openPhone(sam);
  await openChat(page, 'Priya Nair');
  await expect(page.getByText('31 new messages')).toBeInViewport();
  await captureScreen(page, 'thread-unread');
  await pressButton(page, 'Jump to latest');
  await captureScreen(page, 'thread-long-message');
});

test('loading and failed thread', async ({openPhone}) => {
  const {sam, priya} = await createTeam();
  const page = await openPhone(sam);
  await expect(page.getByText('No chats yet')).toBeVisible();

  await captureLoadStates(page, 'thread', /\/messages$/, async () => {
    await postMessage(priya, await createDirectChat(priya, sam), 'Hello');
    await openChat(page, 'Priya Nair');
  });
  await setAirplaneMode(page, true);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'thread-messages-offline');
});

test('photo that is loading', async ({openPhone}) => {
  const team = await createTeam();
  const page = await openPhone(team.sam);
  await page.route(/\/files\//, () => {});
  await fillChannel(page, team);
  await openChat(page, 'field-team');
  await pressButton(page, 'Photo 1 of 4');
  await expect(page.getByRole('progressbar').first()).toBeInViewport();
  await captureScreen(page, 'image-viewer-loading');
});

test('photo that fails to load', async ({openPhone}) => {
  const team = await createTeam();
  const page = await openPhone(team.sam);
  await page.route(/\/files\//, route => route.abort());
  await fillChannel(page, team);
  await openChat(page, 'field-team');
  await captureScreen(page, 'thread-photos-failed');
  await pressButton(page, 'Photo 1 of 4');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'image-viewer-failed');
  await setAirplaneMode(page, true);
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await captureScreen(page, 'image-viewer-offline');
});
