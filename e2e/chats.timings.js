// Usage: npx playwright test --project=timings --workers=1
// Prints how long the preview takes to respond with its CPU throttled.
const os = require('node:os');
const {getMedian, getPercentile} = require('../dev/benchmark/statistics');
const {
  getBubble,
  getButton,
  getChatRow,
  getComposer,
  openChat,
  pressButton,
} = require('./support/chatActions');
const {createGroup, fillConversation} = require('./support/chatApi');
const {expect, test} = require('./support/fixtures');
const {createOrganization, getServerUrl} = require('./support/serverApi');

const CPU_THROTTLING_RATE = 4;
const SAMPLE_COUNT = 20;
const CHAT_COUNT = 30;
const MESSAGE_COUNT = 200;
const CHAT_TITLE = `Project ${CHAT_COUNT}`;
const SCREENFUL_OF_TEXTS = Array.from(
  {length: 14},
  (_, index) => `Message ${MESSAGE_COUNT - index}`,
);

/** The newest of Ben's 30 chats has a full cache of 200 messages. */
const openFilledPhone = async openPhone => {
  const [, ben, mei] = (await createOrganization()).users;
  for (let number = 1; number <= CHAT_COUNT; number++) {
    await fillConversation(
      await createGroup(mei, `Project ${number}`, [ben]),
      MESSAGE_COUNT,
      ben,
    );
  }
  const page = await openPhone(ben);
  await openChat(page, CHAT_TITLE);
  await page.evaluate(async () => {
    const {conversations, messages} = window.ringwell.session.getState().stores;
    const {activeConversationId: id} = conversations.getState();
    while (messages.getState().threadsById[id]?.hasOlder !== false) {
      await messages.getState().loadOlder(id);
    }
  });
  await pressButton(page, 'Back');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', {
    rate: CPU_THROTTLING_RATE,
  });
  return page;
};

/** Runs in the page: times from the next click to the end of the first frame that shows all texts. */
const startTimer = texts => {
  const isShown = () => {
    const bubbles = [...document.querySelectorAll('article')];
    return texts.every(text =>
      bubbles
        .find(bubble => bubble.textContent === text)
        ?.checkVisibility({opacityProperty: true}),
    );
  };
  // A timeout would also wait for the tasks that were queued before the frame.
  const runAfterFrame = callback =>
    window.scheduler.postTask(callback, {priority: 'user-blocking'});
  window.timerResult = new Promise(resolve => {
    const checkFrame = startMs =>
      requestAnimationFrame(() =>
        isShown()
          ? runAfterFrame(() => resolve(performance.now() - startMs))
          : checkFrame(startMs),
      );
    addEventListener('click', ({timeStamp}) => checkFrame(timeStamp), {
      capture: true,
      once: true,
    });
  });
};

const measureClickMs = async (page, locator, texts) => {
  await page.evaluate(startTimer, texts);
  await locator.click();
  return page.evaluate(() => window.timerResult);
};

const collectSamples = async (name, measureMs) => {
  const samples = [];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    samples.push(await measureMs(index));
  }
  console.log(
    `${name}: median ${getMedian(samples)} ms, p95 ${getPercentile(samples, 0.95)} ms (load average ${os.loadavg()[0]})`,
  );
};

test('the cached chats list shows while no request is answered', async ({
  openPhone,
}) => {
  const page = await openFilledPhone(openPhone);
  await page.route(`${getServerUrl()}/**`, () => {});
  await page.routeWebSocket(/\/ws$/, () => {});

  await page.reload();

  await expect(getChatRow(page, CHAT_TITLE)).toBeVisible();
});

test('opening a cached thread', async ({openPhone}) => {
  const page = await openFilledPhone(openPhone);

  await collectSamples('Cached thread opens', async () => {
    const durationMs = await measureClickMs(
      page,
      getChatRow(page, CHAT_TITLE),
      SCREENFUL_OF_TEXTS,
    );
    await expect(getBubble(page, `Message ${MESSAGE_COUNT}`)).toBeInViewport();
    await pressButton(page, 'Back');
    return durationMs;
  });
});

test('showing a sent message', async ({openPhone}) => {
  const page = await openFilledPhone(openPhone);
  await openChat(page, CHAT_TITLE);

  await collectSamples('Sent message appears', async index => {
    await getComposer(page).fill(`Sample ${index}`);
    const durationMs = await measureClickMs(page, getButton(page, 'Send'), [
      `Sample ${index}`,
    ]);
    await expect(page.getByText('Sending…')).toHaveCount(0);
    return durationMs;
  });
});
