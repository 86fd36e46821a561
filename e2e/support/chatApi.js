const {randomUUID} = require('node:crypto');
const {requestServer} = require('./serverApi');

const sendPost = (user, path, body) =>
  requestServer('POST', path, {user, body});

const createDirectChat = (user, colleague) =>
  sendPost(user, '/conversations/direct', {userId: colleague.id});

const createGroup = (user, title, members) =>
  sendPost(user, '/conversations/group', {
    title,
    userIds: members.map(({id}) => id),
  });

const joinConversation = (user, {id}) =>
  sendPost(user, `/conversations/${id}/join`);

const createChannel = async (user, fields, members = []) => {
  const channel = await sendPost(user, '/channels', fields);
  await Promise.all(members.map(member => joinConversation(member, channel)));
  return channel;
};

/** content is a text, or the fields of a SendMessageRequest. */
const postMessage = (user, conversation, content) =>
  sendPost(user, '/messages', {
    conversationId: conversation.id,
    clientId: randomUUID(),
    kind: 'text',
    ...(typeof content === 'string' ? {body: content} : content),
  });

/** file is {name, buffer}. */
const postAttachment = async (user, conversation, file, content) => {
  const form = new FormData();
  form.append('file', new Blob([file.buffer]), file.name);
  const {key} = await sendPost(
    user,
    `/files?name=${encodeURIComponent(file.name)}`,
    form,
  );
  return postMessage(user, conversation, {...content, attachmentKeys: [key]});
};

/** Stores "Message 1" to "Message <count>". */
const fillConversation = ({id}, count, sender) =>
  requestServer('POST', `/dev/conversations/${id}/messages`, {
    body: {count, senderIds: [sender.id]},
  });

const listMessages = async (user, {id}) =>
  (await requestServer('GET', `/conversations/${id}/messages`, {user}))
    .messages;

/** Sends a text from a customer's phone through the development carrier. */
const sendCustomerText = (from, to, body, pictures) =>
  requestServer('POST', '/dev/texts', {body: {from, to, body, pictures}});

/** Lists what the carrier was given for delivery from companyNumber. */
const listCarrierTexts = async companyNumber => {
  const {texts} = await requestServer(
    'GET',
    `/dev/texts?number=${encodeURIComponent(companyNumber)}`,
  );
  return texts.filter(text => !text.isFromCustomer);
};

const setTextOutcome = (number, outcome) =>
  requestServer('PUT', '/dev/texts/outcome', {body: {number, outcome}});

module.exports = {
  createChannel,
  createDirectChat,
  createGroup,
  fillConversation,
  listCarrierTexts,
  listMessages,
  postAttachment,
  postMessage,
  sendCustomerText,
  setTextOutcome,
};
