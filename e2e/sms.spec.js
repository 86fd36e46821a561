const {randomInt} = require('node:crypto');
const {
  attachFiles,
  confirmDialog,
  createPictures,
  getBubble,
  getButton,
  getChatRow,
  getComposer,
  openChat,
  openChatInfo,
  pressButton,
  pressLong,
  sendMessage,
  startChat,
} = require('./support/chatActions');
const {
  listCarrierTexts,
  sendCustomerText,
  setTextOutcome,
} = require('./support/chatApi');
const {expect, setAirplaneMode, test} = require('./support/fixtures');
const {SMALL_VIEWPORT, enlargeText} = require('./support/largeText');
const {createOrganization, requestServer} = require('./support/serverApi');

const KEYBOARD_HEIGHT = 260;

/** The carrier is shared between tests, so each has its own customers. */
const createCustomer = () => {
  const [exchange, line] = [randomInt(200, 900), randomInt(1000, 10000)];
  return {e164: `+1202${exchange}${line}`, label: `(202) ${exchange}-${line}`};
};

/** Ben and Mei share the company number. */
const createTeam = async () => {
  const {users, companyNumbers} = await createOrganization({
    companyNumbers: [{label: 'Sales', extensions: ['201', '202']}],
  });
  const [, ben, mei] = users;
  return {
    ben,
    mei,
    companyNumber: companyNumbers[0].e164,
    customer: createCustomer(),
  };
};

/** A customer has texted the company, and Ben's phone shows that thread. */
const openCustomerThread = async openPhone => {
  const team = await createTeam();
  await sendCustomerText(
    team.customer.e164,
    [team.companyNumber],
    'Are you open today?',
  );
  const page = await openPhone(team.ben);
  await openChat(page, team.customer.label);
  await expect(getBubble(page, 'Are you open today?')).toBeVisible();
  return {...team, page};
};

const startText = async (page, customers) => {
  await startChat(page, 'Text a customer');
  for (const {label} of customers) {
    await page.getByRole('textbox', {name: 'Name or number'}).fill(label);
    await page.getByRole('checkbox', {name: label}).click();
  }
  await pressButton(page, 'Write message');
};

const selectMode = (page, name) => page.getByRole('radio', {name}).click();

const listCarrierBodies = async companyNumber =>
  (await listCarrierTexts(companyNumber)).map(({body}) => body);

test('acceptance 4: teammates see an internal comment, and the carrier never gets it', async ({
  openPhone,
}) => {
  const {ben, mei, companyNumber, customer} = await createTeam();
  await sendCustomerText(
    customer.e164,
    [companyNumber, createCustomer().e164],
    'Can we get a discount?',
  );
  const [page, meiPage] = await Promise.all([openPhone(ben), openPhone(mei)]);
  await openChat(page, customer.label);
  await openChat(meiPage, customer.label);

  await selectMode(page, 'Internal comment');
  await sendMessage(page, 'Ten percent at most');
  await selectMode(page, 'Text message');
  await sendMessage(page, 'We can offer five percent');

  const comment = meiPage.getByTestId('comment-bubble');
  await expect(comment).toContainText(
    /Only your team sees this.*Ten percent at most/,
  );
  await expect(comment).toHaveCSS('background-color', 'rgb(255, 243, 209)');
  // Texts leave in order, so a leaked comment would precede this one.
  await expect
    .poll(() => listCarrierBodies(companyNumber))
    .toEqual(['We can offer five percent']);
});

test('a new text is delivered, and the reply reaches two teammates', async ({
  openPhone,
}) => {
  const {ben, mei, companyNumber, customer} = await createTeam();
  const [page, meiPage] = await Promise.all([openPhone(ben), openPhone(mei)]);
  await startText(page, [customer]);
  await sendMessage(page, 'Your order is ready');
  await expect(page.getByTestId('message-status')).toContainText('Delivered');

  await sendCustomerText(customer.e164, [companyNumber], 'I’ll come at noon');

  await expect(getBubble(page, 'I’ll come at noon')).toBeVisible();
  await openChat(meiPage, customer.label);
  await expect(getBubble(meiPage, 'I’ll come at noon')).toBeVisible();
  await expect(
    meiPage.getByTestId('message-row').filter({hasText: 'Your order is ready'}),
  ).toContainText('Ben Okafor');
});

test('a group text carries a picture to both customers', async ({
  openPhone,
}) => {
  const {ben, companyNumber, customer} = await createTeam();
  const customers = [customer, createCustomer()];
  const page = await openPhone(ben);
  await startText(page, customers);

  await attachFiles(page, 'Photos', await createPictures(page, 1));
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await pressButton(page, 'Send');

  await expect
    .poll(() => listCarrierTexts(companyNumber))
    .toMatchObject([
      {
        isMms: true,
        to: expect.arrayContaining(customers.map(({e164}) => e164)),
        pictures: [{contentType: 'image/jpeg'}],
      },
    ]);
});

test('after leaving and rejoining, only later texts show', async ({
  openPhone,
}) => {
  const {page, companyNumber, customer} = await openCustomerThread(openPhone);
  await pressButton(page, 'Back');
  await pressLong(getChatRow(page, customer.label));
  await pressButton(page, 'Leave conversation');
  await confirmDialog(page, 'Leave');
  await pressButton(page, 'Left');
  await sendCustomerText(customer.e164, [companyNumber], 'While away');

  await openChat(page, customer.label);
  await pressButton(page, 'Rejoin');
  await expect(getComposer(page)).toBeVisible();
  await sendCustomerText(customer.e164, [companyNumber], 'After the rejoin');

  await expect(page.getByRole('article')).toHaveText(['After the rejoin']);
});

test('a blocked sender is hidden from the user who blocked it, not from a teammate', async ({
  openPhone,
}) => {
  const {page, ben, mei, companyNumber, customer} =
    await openCustomerThread(openPhone);
  await requestServer('POST', '/blocks', {
    user: ben,
    body: {number: customer.e164},
  });
  const meiPage = await openPhone(mei);
  await openChat(meiPage, customer.label);

  await sendCustomerText(customer.e164, [companyNumber], 'Buy cheap watches');
  await expect(getBubble(meiPage, 'Buy cheap watches')).toBeVisible();
  await selectMode(meiPage, 'Internal comment');
  await sendMessage(meiPage, 'That was spam');

  await expect(getBubble(page, 'That was spam')).toBeVisible();
  await expect(getBubble(page, 'Buy cheap watches')).toHaveCount(0);
});

test('STOP refuses texts with an explanation, until START', async ({
  openPhone,
}) => {
  const {page, companyNumber, customer} = await openCustomerThread(openPhone);
  await getComposer(page).fill('Yes, until 6');

  await sendCustomerText(customer.e164, [companyNumber], 'STOP');
  await expect(page.getByText(`${customer.label} replied STOP`)).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await sendCustomerText(customer.e164, [companyNumber], 'START');
  await pressButton(page, 'Send');

  await expect
    .poll(() => listCarrierBodies(companyNumber))
    .toContain('Yes, until 6');
});

test('an undelivered text gives its reason, and Resend delivers it', async ({
  openPhone,
}) => {
  const {page, customer} = await openCustomerThread(openPhone);
  await setTextOutcome(customer.e164, 'undelivered');
  await sendMessage(page, 'Yes, until 6');
  await expect(page.getByTestId('message-status')).toContainText(
    /Not delivered: \w+/,
  );
  await setTextOutcome(customer.e164, 'delivered');

  await pressButton(page, 'Resend');

  await expect(page.getByTestId('message-status')).toContainText('Delivered');
});

test('Send stays reachable at 200% text size on a small phone', async ({
  openPhone,
}) => {
  const {page, companyNumber, customer} = await openCustomerThread(openPhone);
  await sendCustomerText(customer.e164, [companyNumber], 'STOP');
  await getComposer(page).fill('Sorry to hear that. '.repeat(10));
  await expect(page.getByText(/replied STOP/)).toBeVisible();

  await page.setViewportSize(SMALL_VIEWPORT);
  await enlargeText(page);

  await expect(getButton(page, 'Send')).toBeInViewport({ratio: 1});
});

test('Send stays reachable offline above a keyboard at 200% text size', async ({
  openPhone,
}) => {
  const {page} = await openCustomerThread(openPhone);
  await getComposer(page).fill('Yes, until 6');
  await setAirplaneMode(page, true);

  await page.setViewportSize({
    ...SMALL_VIEWPORT,
    height: SMALL_VIEWPORT.height - KEYBOARD_HEIGHT,
  });
  await enlargeText(page);

  await expect(page.getByText('You’re offline').last()).toBeAttached();
  await expect(getButton(page, 'Send')).toBeInViewport({ratio: 1});
});

test('an unknown number is added as a contact from the thread', async ({
  openPhone,
}) => {
  const {page, customer} = await openCustomerThread(openPhone);
  await openChatInfo(page);

  await pressButton(page, `Add ${customer.label} as contact`);
  await page.getByRole('textbox', {name: 'First name'}).fill('Dana');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Dana'})).toBeVisible();
});
