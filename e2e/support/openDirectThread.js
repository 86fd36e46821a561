const {getBubble, openChat} = require('./chatActions');
const {createDirectChat, postMessage} = require('./chatApi');
const {expect} = require('./fixtures');
const {createOrganization} = require('./serverApi');

/** Mei has written to Ben, whose phone shows their thread. */
const openDirectThread = async openPhone => {
  const [, ben, mei] = (await createOrganization()).users;
  const chat = await createDirectChat(mei, ben);
  const firstMessage = await postMessage(mei, chat, 'Hello Ben');
  const page = await openPhone(ben);
  await openChat(page, 'Mei Tanaka');
  await expect(getBubble(page, 'Hello Ben')).toBeVisible();
  return {page, chat, ben, mei, firstMessage};
};

module.exports = {openDirectThread};
