const {placeCustomerCall} = require('./support/callActions');
const {
  confirmDialog,
  getButton,
  pressButton,
} = require('./support/chatActions');
const {
  MAIN_LINE,
  getField,
  getRow,
  openBlockList,
} = require('./support/contactActions');
const {expect, test} = require('./support/fixtures');
const {createOrganization, requestServer} = require('./support/serverApi');

test('a call from a blocked number appears in the log', async ({openPhone}) => {
  const organization = await createOrganization(MAIN_LINE);
  const page = await openPhone(organization.users[0]);
  await openBlockList(page);
  await pressButton(page, 'Block a number');
  await getField(page, 'Name or number').fill('555 987 0000');
  await getRow(page, '\\(555\\) 987-0000').click();
  await confirmDialog(page, 'Block');
  await expect(getButton(page, 'Unblock (555) 987-0000')).toBeVisible();

  await placeCustomerCall(organization, {e164: '+15559870000', tone: 'luis'});
  await expect
    .poll(
      async () =>
        (
          await requestServer('GET', '/blocked-attempts', {
            user: organization.users[0],
          })
        ).attempts,
    )
    .toHaveLength(1);
  await page.getByRole('tab', {name: 'Log'}).click();

  await expect(page.getByText('Call blocked')).toBeVisible();
});
