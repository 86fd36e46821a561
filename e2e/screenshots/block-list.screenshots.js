const {placeCustomerCall} = require('../support/callActions');
const {confirmDialog, pressButton} = require('../support/chatActions');
const {getRow, openBlockList} = require('../support/contactActions');
const {BLOCKED_NUMBER, openDemoPhone} = require('../support/contactDemoData');
const {captureWithText} = require('../support/contactScreenshots');
const {setAirplaneMode, test} = require('../support/fixtures');

test('block list', async ({openPhone}) => {
  const {organization, page} = await openDemoPhone(openPhone);
  await placeCustomerCall(organization, {e164: BLOCKED_NUMBER, tone: 'luis'});

  await openBlockList(page);
  await captureWithText(page, 'Hannah Cole', 'block-list');
  await getRow(page, '\\(555\\) 987').click();
  await captureWithText(page, 'No calls or messages yet', 'number-profile');
  await pressButton(page, 'Back');
  await page.getByRole('tab', {name: 'Log'}).click();
  await captureWithText(page, 'Call blocked', 'block-log');
  await pressButton(page, 'Block a number or contact');
  await captureWithText(page, 'Amara Nwosu', 'block-number');
  await getRow(page, 'Amara Nwosu').click();
  await captureWithText(page, 'Block Amara Nwosu?', 'block-confirmation');
  await confirmDialog(page, 'Cancel');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'Amara Nwosu', 'block-number-offline');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Changing the block list', 'block-list-offline');
  await page.getByRole('tab', {name: 'Log'}).click();
  await captureWithText(page, 'Retry', 'block-log-offline');
});
