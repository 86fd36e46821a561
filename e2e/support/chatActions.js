const {expect} = require('./fixtures');

const PICTURE_HUES = [210, 35, 130, 260, 5, 180, 55, 310, 95, 230, 20];

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

const pressButton = (page, name) => getButton(page, name).click();

const getChatRow = (page, title) =>
  page.getByTestId('conversation-row').filter({hasText: title});

const getBubble = (page, text) =>
  page.getByRole('article').filter({hasText: text});

const getComposer = page =>
  page.getByRole('textbox', {
    name: /^(Message|Text message|Internal comment)$/,
  });

/** Holds locator until its sheet opens: on a busy machine a fixed delay can end first. */
const pressLong = async locator => {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
};

const openChat = async (page, title) => {
  await getChatRow(page, title).click();
  await expect(page.getByRole('button', {name: /, chat info$/})).toBeVisible();
};

const openChatInfo = page =>
  page.getByRole('button', {name: /, chat info$/}).click();

/** action is an entry of the "+" menu in Chats. */
const startChat = async (page, action) => {
  await pressButton(page, 'New chat');
  await page.getByRole('dialog').getByRole('button', {name: action}).click();
};

const sendMessage = async (page, text) => {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
};

const chooseMessageAction = async (page, text, action) => {
  await pressLong(getBubble(page, text));
  await pressButton(page, action);
};

const confirmDialog = (page, label) =>
  page
    .getByRole('alertdialog')
    .getByRole('button', {name: label, exact: true})
    .click();

/** source is 'Photos', 'Camera' or 'File'; each of files is {name, mimeType, buffer}. */
const attachFiles = async (page, source, files) => {
  await pressButton(page, 'Attach');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', {name: source}).click();
  await (await fileChooser).setFiles(files);
};

/** Holds the record button until the timer shows seconds; the caller releases the mouse. */
const holdRecordButton = async (page, seconds) => {
  await getButton(page, 'Hold to record a voice message').hover();
  await page.mouse.down();
  await expect
    .poll(
      async () =>
        Number((await page.getByRole('timer').innerText()).split(':')[1]),
      {intervals: [100]},
    )
    .toBeGreaterThanOrEqual(seconds);
};

/** Presses the centre of locator and moves by distance; the caller releases the mouse. */
const dragSideways = async (page, locator, distance) => {
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, {steps: 10});
};

const drawLandscape = ({hue, width, height}) => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  const sky = context.createLinearGradient(0, 0, 0, height);
  sky.addColorStop(0, `hsl(${hue} 60% 62%)`);
  sky.addColorStop(1, `hsl(${hue + 30} 70% 88%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);
  [0.55, 0.68, 0.82].forEach((horizon, layer) => {
    context.fillStyle = `hsl(${hue} 32% ${52 - layer * 13}%)`;
    context.beginPath();
    context.moveTo(0, height);
    for (let x = 0; x <= width; x += 4) {
      context.lineTo(
        x,
        height * (horizon + 0.08 * Math.sin((x / width) * 7 + hue + layer * 2)),
      );
    }
    context.lineTo(width, height);
    context.fill();
  });
  return canvas.toDataURL('image/jpeg').split(',')[1];
};

/** Draws count JPEG files, named photo-1.jpg and so on. */
const createPictures = (page, count, size = {width: 640, height: 480}) =>
  Promise.all(
    PICTURE_HUES.slice(0, count).map(async (hue, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(
        await page.evaluate(drawLandscape, {hue, ...size}),
        'base64',
      ),
    })),
  );

module.exports = {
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
  pressLong,
  sendMessage,
  startChat,
};
