const {randomBytes} = require('node:crypto');
const fs = require('node:fs/promises');
const {
  attachFiles,
  confirmDialog,
  createPictures,
  getButton,
  holdRecordButton,
  openChat,
  pressButton,
  pressLong,
} = require('./support/chatActions');
const {listMessages, postAttachment} = require('./support/chatApi');
const {expect, setAirplaneMode, test} = require('./support/fixtures');
const {openDirectThread} = require('./support/openDirectThread');

const listAttachments = async (user, chat) =>
  (await listMessages(user, chat)).flatMap(({attachment}) => attachment ?? []);

/** The gallery lays its gesture layer over an image once it has measured it. */
const isCovered = element => {
  const {x, y, width, height} = element.getBoundingClientRect();
  return !element.contains(
    document.elementFromPoint(x + width / 2, y + height / 2),
  );
};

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
  await expect.poll(() => image.evaluate(isCovered)).toBe(true);
  const {x, y, width, height} = await image.boundingBox();

  await page.mouse.dblclick(x + width / 2, y + height / 2);

  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(width * 2);
});

test('Retry in the viewer loads a photo that failed', async ({openPhone}) => {
  const {page, chat, mei} = await openDirectThread(openPhone);
  await page.route(/\/files\//, route => route.abort());
  const [picture] = await createPictures(page, 1);
  await postAttachment(mei, chat, picture, {kind: 'image'});
  await pressButton(page, 'Photo');
  await expect(page.getByText('Couldn’t load this photo')).toBeVisible();
  await page.unroute(/\/files\//);

  await pressButton(page, 'Retry');

  await expect(
    page.getByTestId('zoomable-image').locator('img'),
  ).toHaveJSProperty('naturalWidth', 640);
});

test('a large photo is reduced to a 2048 px long edge', async ({openPhone}) => {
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

test('a voice message plays in its preview before it is sent', async ({
  openPhone,
}) => {
  const {page, chat, mei} = await openDirectThread(openPhone);
  await holdRecordButton(page, 2);
  await page.mouse.up();

  await pressButton(page, 'Play recording');

  await expect(getButton(page, 'Pause recording')).toBeVisible();
  expect(await listAttachments(mei, chat)).toEqual([]);
});

test('a voice message is played by its recipient', async ({openPhone}) => {
  const {page, mei} = await openDirectThread(openPhone);
  await holdRecordButton(page, 2);
  await page.mouse.up();
  await pressButton(page, 'Send');
  const meiPage = await openPhone(mei);
  await openChat(meiPage, 'Ben Okafor');

  await pressButton(meiPage, 'Play voice message');

  await expect(getButton(meiPage, 'Pause voice message')).toBeVisible();
  await meiPage.waitForFunction(
    () =>
      window.ringwell.session.getState().stores.playback.getState().positionMs >
      1000,
  );
});

test('Delete discards every photo of an unsent album', async ({openPhone}) => {
  const {page} = await openDirectThread(openPhone);
  await setAirplaneMode(page, true);
  await attachFiles(page, 'Photos', await createPictures(page, 2));
  await pressButton(page, 'Send');

  await pressLong(getButton(page, 'Photo 1 of 2'));
  await pressButton(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await expect(page.getByTestId('image-bubble')).toHaveCount(0);
});
