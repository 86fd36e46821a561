// Usage: npx playwright test --project=timings --workers=1 contacts
// Prints how a list of 10,000 contacts responds in the preview, with its CPU throttled.
const os = require('node:os');
const range = require('lodash/range');
const {
  getMedian,
  getPercentile,
  measureDurationMs,
} = require('../dev/benchmark/statistics');
const {
  getField,
  getRow,
  importContacts,
  openSegment,
} = require('./support/contactActions');
const {expect, test} = require('./support/fixtures');
const {createOrganization} = require('./support/serverApi');

const CONTACT_COUNT = 10000;
const CPU_THROTTLING_RATE = 4;
const SCROLL_FRAME_COUNT = 200;
const SCROLL_STEP_PX = 30;
const MAX_MOUNTED_ROW_COUNT = 60;
const FIRST_NAMES = [
  'Amara',
  'Bruno',
  'Dana',
  'Éloïse',
  'Iñigo',
  'Mei',
  'Owen',
  'Priya',
  'Sam',
  'Zoë',
];

const buildRow = index =>
  `${FIRST_NAMES[index % FIRST_NAMES.length]},Reed ${index},Company ${index % 500},+1202${2000000 + index},+1415${2000000 + index},user${index}@harbor.example`;

const buildCsv = () =>
  [
    'First Name,Last Name,Company,Mobile Phone,Business Phone,E-mail Address',
    ...range(CONTACT_COUNT).map(buildRow),
  ].join('\n');

const printSamples = (name, samples) =>
  console.log(
    `${name}: median ${getMedian(samples)} ms, p95 ${getPercentile(samples, 0.95)} ms, maximum ${getPercentile(samples, 1)} ms (load average ${os.loadavg()[0]})`,
  );

/** Runs in the page: scrolls the list that holds row, and resolves to the duration of each frame. */
const measureScrollFrames = async (row, {frameCount, stepPx}) => {
  let list = row;
  while (list.scrollHeight < list.clientHeight * 10) {
    list = list.parentElement;
  }
  const durationsMs = [];
  let previousMs = await new Promise(requestAnimationFrame);
  while (durationsMs.length < frameCount) {
    list.scrollTop += stepPx;
    const frameMs = await new Promise(requestAnimationFrame);
    durationsMs.push(frameMs - previousMs);
    previousMs = frameMs;
  }
  return durationsMs;
};

/** Runs in the page: times from the next input to the end of the first frame that highlights text. */
const startFilterTimer = text => {
  const isShown = () =>
    [...document.querySelectorAll('[data-testid=highlight]')].some(
      element => element.textContent === text,
    );
  window.timerResult = new Promise(resolve =>
    addEventListener(
      'input',
      async ({timeStamp}) => {
        do {
          await new Promise(requestAnimationFrame);
        } while (!isShown());
        setTimeout(() => resolve(performance.now() - timeStamp));
      },
      {capture: true, once: true},
    ),
  );
};

test('10,000 contacts import, scroll and filter', async ({openPhone}) => {
  const [rosa] = (await createOrganization()).users;
  const csv = buildCsv();
  printSamples('import', [
    await measureDurationMs(() => importContacts(rosa, csv)),
  ]);
  const page = await openPhone(rosa);
  await openSegment(page, 'Personal');
  const firstRow = getRow(page, 'Amara').first();
  await expect(firstRow).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', {
    rate: CPU_THROTTLING_RATE,
  });

  printSamples(
    'scroll frame',
    await firstRow.evaluate(measureScrollFrames, {
      frameCount: SCROLL_FRAME_COUNT,
      stepPx: SCROLL_STEP_PX,
    }),
  );
  expect(await getRow(page, 'Call ').count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );

  const filterTimesMs = [];
  for (const query of FIRST_NAMES.flatMap(name => [
    name.slice(0, 1),
    name.slice(0, 3),
  ])) {
    await page.evaluate(startFilterTimer, query);
    await getField(page, 'Name, number or extension').fill(query);
    filterTimesMs.push(await page.evaluate(() => window.timerResult));
  }
  printSamples('filter', filterTimesMs);
});
