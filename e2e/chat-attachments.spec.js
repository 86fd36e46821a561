const {randomBytes} = require('node:crypto');
const fs = require('node:fs/promises');
const {
  attachFiles,
  chooseMessageAction,
  confirmDialog,
  createPictures,
  dragSideways,
  getBubble,
  getButton,
  getChatRow,
  getComposer,
  holdRecordButton,
  openChat,
  openChatInfo,
  pressButton,
  startChat,
} = require('./support/chatActions');
const {
  createChannel,
  createDirectChat,
  createGroup,
  listMessages,
  postAttachment,
  postMessage,
} = require('./support/chatApi');
const {openDirectThread} = require('./support/openDirectThread');
const {expect, setAirplaneMode, test} = require('./support/fixtures');
const {createOrganization, requestServer} = require('./support/serverApi');

const swipeUnreadChat = async (openPhone, distance) => {
  const [, ben, mei] = (await createOrganization()).users;
  await postMessage(mei, await createDirectChat(mei, ben), 'Lunch?');
  const page = await openPhone(ben);
  await dragSideways(page, getChatRow(page, 'Mei Tanaka'), distance);
  await page.mouse.up();
  return page;
};

const listAttachments = async (user, chat) =>
  (await listMessages(user, chat)).flatMap(({attachment}) => attachment ?? []);

test.describe('the list', () => {
  test('acceptance 5: Mark all read clears the badges of three unread threads', async ({
    openPhone,
  }) => {
    const [rosa, ben, mei] = (await createOrganization()).users;
    await postMessage(
      rosa,
      await createDirectChat(rosa, ben),
      'Parcel for you',
    );
    await postMessage(mei, await createDirectChat(mei, ben), 'Lunch?');
    await postMessage(
      mei,
      await createGroup(mei, 'Quarter close', [ben]),
      'Numbers are in',
    );
    const page = await openPhone(ben);
    await expect(page.getByTestId('unread-badge')).toHaveCount(3);

    await pressButton(page, 'More');
    await pressButton(page, 'Mark all read');

    await expect(page.getByTestId('unread-badge')).toHaveCount(0);
    await expect
      .poll(async () =>
        (
          await requestServer('GET', '/conversations', {user: ben})
        ).conversations.map(({membership}) => membership.unreadCount),
      )
      .toEqual([0, 0, 0]);
  });

  test('a swipe to the left pins a chat', async ({openPhone}) => {
    const page = await swipeUnreadChat(openPhone, -140);

    await expect(getChatRow(page, 'Mei Tanaka')).toHaveAccessibleName(
      /1 unread, pinned/,
    );
  });

  test('a swipe to the right marks a chat read, without opening it', async ({
    openPhone,
  }) => {
    const page = await swipeUnreadChat(openPhone, 140);

    await expect(getChatRow(page, 'Mei Tanaka')).toHaveAccessibleName(
      /^Mei Tanaka, Lunch/,
    );
    await expect(getComposer(page)).toHaveCount(0);
  });
});

test.describe('groups and channels', () => {
  test('a channel joined from the directory shows its history', async ({
    openPhone,
  }) => {
    const [rosa, ben, mei] = (await createOrganization()).users;
    const channel = await createChannel(
      rosa,
      {title: 'announcements', description: 'Company news'},
      [mei],
    );
    await postMessage(rosa, channel, 'The office is closed on Monday');
    const page = await openPhone(ben);

    await pressButton(page, 'Browse channels');
    await expect(page.getByText('2 members · Company news')).toBeVisible();
    await pressButton(page, 'Join announcements');

    await expect(
      getBubble(page, 'The office is closed on Monday'),
    ).toBeVisible();
  });

  test('a new group delivers a mention to its member', async ({openPhone}) => {
    const [, ben, mei] = (await createOrganization()).users;
    const page = await openPhone(ben);
    await startChat(page, 'New group');
    await page.getByLabel('Group name (optional)').fill('Harbor install');
    await page.getByRole('checkbox', {name: /Mei Tanaka/}).click();
    await pressButton(page, 'Create group');

    await getComposer(page).pressSequentially('Thanks @me');
    await pressButton(page, 'Mention Mei Tanaka');
    await pressButton(page, 'Send');

    await expect
      .poll(
        async () =>
          (await requestServer('GET', '/conversations', {user: mei}))
            .conversations,
      )
      .toMatchObject([
        {
          title: 'Harbor install',
          lastMessage: {body: 'Thanks @Mei Tanaka'},
          membership: {hasUnreadMention: true},
        },
      ]);
  });

  test('after leaving and rejoining a group, only later messages show', async ({
    openPhone,
  }) => {
    const [, ben, mei] = (await createOrganization()).users;
    const group = await createGroup(mei, 'Quarter close', [ben]);
    await postMessage(mei, group, 'Before leaving');
    const page = await openPhone(ben);
    await openChat(page, 'Quarter close');
    await openChatInfo(page);
    await pressButton(page, 'Leave group');
    await confirmDialog(page, 'Leave');
    await expect(getButton(page, 'Rejoin')).toBeVisible();
    await postMessage(mei, group, 'While away');

    await page.reload();
    await pressButton(page, 'Left');
    await openChat(page, 'Quarter close');
    await expect(getBubble(page, 'Before leaving')).toBeVisible();
    await pressButton(page, 'Rejoin');
    await expect(getComposer(page)).toBeVisible();
    await postMessage(mei, group, 'After the rejoin');

    await expect(page.getByRole('article')).toHaveText(['After the rejoin']);
  });
});

test.describe('attachments', () => {
  test('acceptance 9: one send makes ten image messages, and an eleventh photo is refused', async ({
    openPhone,
  }) => {
    const {page, chat, mei} = await openDirectThread(openPhone);
    const pictures = await createPictures(page, 11);

    await attachFiles(page, 'Photos', pictures);
    await expect(
      page.getByText('You can send up to 10 photos at a time.'),
    ).toBeVisible();
    await pressButton(page, 'Send');

    await expect
      .poll(async () => (await listMessages(mei, chat)).slice(1))
      .toMatchObject(
        pictures
          .slice(0, 10)
          .map(({name}) => ({kind: 'image', attachment: {name}})),
      );
    await expect(
      page.getByTestId('image-bubble').getByRole('button'),
    ).toHaveCount(10);
  });

  test('a photo from the camera is sent', async ({openPhone}) => {
    const {page, chat, mei} = await openDirectThread(openPhone);

    await attachFiles(page, 'Camera', await createPictures(page, 1));
    await pressButton(page, 'Send');

    await expect
      .poll(() => listAttachments(mei, chat))
      .toMatchObject([{width: 640, height: 480}]);
  });

  test('a double tap zooms a photo in the viewer', async ({openPhone}) => {
    const {page, chat, mei} = await openDirectThread(openPhone);
    const [picture] = await createPictures(page, 1);
    await postAttachment(mei, chat, picture, {kind: 'image'});
    await pressButton(page, 'Photo');
    const image = page.getByTestId('zoomable-image');
    await expect(image).toBeInViewport({ratio: 1});
    const {x, y, width, height} = await image.boundingBox();

    await page.mouse.dblclick(x + width / 2, y + height / 2);

    await expect
      .poll(async () => (await image.boundingBox()).width)
      .toBeGreaterThan(width * 2);
  });

  test('a large photo is reduced to a 2048 px long edge', async ({
    openPhone,
  }) => {
    const {page, chat, mei} = await openDirectThread(openPhone);

    await attachFiles(
      page,
      'Photos',
      await createPictures(page, 1, {width: 3000, height: 4000}),
    );
    await pressButton(page, 'Send');

    await expect
      .poll(() => listAttachments(mei, chat))
      .toMatchObject([{width: 1536, height: 2048}]);
  });

  test('a file is downloaded byte for byte under its name', async ({
    openPhone,
  }) => {
    const {page, mei} = await openDirectThread(openPhone);
    const file = {
      name: 'Relevé 見積書 №7.pdf',
      mimeType: 'application/pdf',
      buffer: randomBytes(1500000),
    };
    await attachFiles(page, 'File', [file]);
    const meiPage = await openPhone(mei);
    await openChat(meiPage, 'Ben Okafor');

    const downloading = meiPage.waitForEvent('download');
    await meiPage.getByTestId('file-bubble').getByRole('button').click();
    const download = await downloading;

    expect(download.suggestedFilename()).toBe(file.name);
    expect(file.buffer.equals(await fs.readFile(await download.path()))).toBe(
      true,
    );
  });

  test('a voice message is previewed, sent, and played by its recipient', async ({
    openPhone,
  }) => {
    const {page, chat, mei} = await openDirectThread(openPhone);
    await holdRecordButton(page, 2);
    await page.mouse.up();

    await pressButton(page, 'Play recording');
    await expect(getButton(page, 'Pause recording')).toBeVisible();
    expect(await listAttachments(mei, chat)).toEqual([]);
    await pressButton(page, 'Send');
    const meiPage = await openPhone(mei);
    await openChat(meiPage, 'Ben Okafor');
    await pressButton(meiPage, 'Play voice message');

    await expect(getButton(meiPage, 'Pause voice message')).toBeVisible();
    await meiPage.waitForFunction(
      () =>
        window.ringwell.session.getState().stores.playback.getState()
          .positionMs > 1000,
    );
  });
});

test.describe('the thread', () => {
  test('an edit and a delete reach a device that was offline', async ({
    openPhone,
  }) => {
    const {page, chat, mei} = await openDirectThread(openPhone);
    await postMessage(mei, chat, 'Meet at 3');
    await expect(getBubble(page, 'Meet at 3')).toBeVisible();
    await setAirplaneMode(page, true);
    const meiPage = await openPhone(mei);
    await openChat(meiPage, 'Ben Okafor');
    await chooseMessageAction(meiPage, 'Meet at 3', 'Edit');
    await getComposer(meiPage).fill('Meet at 4');
    await pressButton(meiPage, 'Save edit');
    await expect(getBubble(meiPage, 'Meet at 4')).toBeVisible();
    await expect(getButton(meiPage, 'Save edit')).toBeHidden();
    await chooseMessageAction(meiPage, 'Hello Ben', 'Delete');
    await confirmDialog(meiPage, 'Delete');
    await expect(meiPage.getByText('Message deleted')).toBeVisible();

    await setAirplaneMode(page, false);

    await expect(page.getByRole('article')).toHaveText(['Meet at 4 (edited)']);
    await expect(page.getByText('Message deleted')).toBeVisible();
  });
});
