const {
  completeCallWithDana,
  createNorthwind,
} = require('./support/callDemoData');
const {getBubble, getChatRow, pressButton} = require('./support/chatActions');
const {
  createDirectChat,
  fillConversation,
  postMessage,
} = require('./support/chatApi');
const {
  chooseSheetAction,
  createContact,
  getField,
  getRow,
  openSearch,
  openSegment,
} = require('./support/contactActions');
const {expect, setAirplaneMode, test} = require('./support/fixtures');
const {createOrganization, requestServer} = require('./support/serverApi');

test('a search result opens at a message 5,000 back', async ({openPhone}) => {
  const [rosa, ben] = (await createOrganization()).users;
  const conversation = await createDirectChat(ben, rosa);
  await postMessage(ben, conversation, 'Meet at the café at noon');
  await fillConversation(conversation, 5000, ben);
  const page = await openPhone(rosa);

  await openSearch(page);
  await getField(page, 'Search').fill('CAFE');
  await expect(page.getByTestId('highlight')).toHaveText('café');
  await page.getByTestId('highlight').click();

  await expect(getBubble(page, 'Meet at the café at noon')).toBeInViewport();
});

test('a transcript result opens at its line', async ({openPhone}) => {
  const organization = await createNorthwind();
  const [sam] = organization.users;
  const page = await openPhone(sam);
  await completeCallWithDana(organization, page);
  await expect
    .poll(
      async () =>
        (await requestServer('GET', '/search?query=owen', {user: sam})).calls
          .items,
    )
    .toHaveLength(1);
  await page.setViewportSize({width: 320, height: 568});

  await openSearch(page);
  await getField(page, 'Search').fill('owen');
  await page.getByRole('button', {name: '00:27'}).click();

  await expect(page.getByText('00:27', {exact: true})).toBeInViewport();
});

test('offline, search covers the cache and says so', async ({openPhone}) => {
  const [rosa, ben] = (await createOrganization()).users;
  await postMessage(
    ben,
    await createDirectChat(ben, rosa),
    'Dana called twice',
  );
  await createContact(rosa);
  const page = await openPhone(rosa);
  await expect(getChatRow(page, ben.name)).toBeVisible();
  await openSegment(page, 'Personal');
  await expect(getRow(page, 'Dana Reed')).toBeVisible();

  await setAirplaneMode(page, true);
  await openSearch(page);
  await getField(page, 'Search').fill('dana');

  await expect(
    page.getByText('Searching only what’s saved on this phone.'),
  ).toBeVisible();
  await expect(page.getByTestId('highlight')).toHaveText(['Dana', 'Dana']);
});

test('a chosen day limits the results to that day', async ({openPhone}) => {
  const [rosa, ben] = (await createOrganization()).users;
  await postMessage(ben, await createDirectChat(ben, rosa), 'Invoice sent');
  const page = await openPhone(rosa);
  await openSearch(page);
  await getField(page, 'Search').fill('invoice');
  await expect(page.getByTestId('highlight')).toBeVisible();

  await chooseSheetAction(page, 'Date', 'Choose dates…');
  await pressButton(page, 'Previous month');
  await page.getByRole('button', {name: / 15, \d{4}$/}).click();
  await page.getByRole('button', {name: /^Search \w+ 15/}).click();

  await expect(page.getByText('No results for “invoice”')).toBeVisible();
});
