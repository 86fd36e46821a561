const {
  answerCall,
  dialNumber,
  expectNoCallScreen,
  getButton,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {openOffice} = require('./support/callOffice');
const {openChat, sendMessage} = require('./support/chatActions');
const {expect, test} = require('./support/fixtures');
const {getServerUrl} = require('./support/serverApi');

const PICTURE_PATH = require.resolve('../assets/logo.png');

/** Loads the customer's phone into the page customer, and resolves to Rosa's phone. */
const openRosaAndCustomer = async (openPhone, customer) => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  const query = new URLSearchParams({
    server: getServerUrl(),
    company: organization.companyNumbers[0].e164,
  });
  await customer.goto(
    `${process.env.E2E_PREVIEW_URL}/customer-phone.html?${query}`,
  );
  return rosa;
};

test('the preview’s customer phone calls in, hears the answer and hangs up', async ({
  openPhone,
  page: customer,
}) => {
  const rosa = await openRosaAndCustomer(openPhone, customer);

  await getButton(customer, 'Call the company').click();
  await answerCall(rosa);

  await expectToHear(customer, ['rosa']);
  await getButton(customer, 'Hang up').click();
  await expectNoCallScreen(rosa);
});

test('the preview’s customer phone answers whatever number is dialed', async ({
  openPhone,
  page: customer,
}) => {
  const rosa = await openRosaAndCustomer(openPhone, customer);
  await dialNumber(rosa, '3125550142');

  await getButton(customer, 'Answer').click();

  await expectToHear(customer, ['rosa']);
});

test('the preview’s customer phone sends a picture and receives the reply', async ({
  openPhone,
  page: customer,
}) => {
  const rosa = await openRosaAndCustomer(openPhone, customer);
  await customer.getByLabel('Pictures').setInputFiles(PICTURE_PATH);
  await sendMessage(customer, 'Is this your logo?');
  await expect(customer.getByRole('img', {name: 'logo.png'})).toBeVisible();
  await openChat(rosa, '(555) 123-0000');

  await sendMessage(rosa, 'It is');

  await expect(customer.getByRole('listitem').last()).toContainText('It is');
});
