import {buildPreview} from './conversationPreview';

const VIEWER = {userId: 'ben', getName: () => 'Mei Tanaka'};
const CONVERSATION = {type: 'sms_group', externalNumbers: ['+12025550143']};
const OWN_TEXT = {senderId: 'ben', kind: 'text', body: 'At 10', status: 'sent'};

const getPreview = ({draft, message}) =>
  buildPreview(
    {
      conversation: CONVERSATION,
      draft: {text: '', images: [], ...draft},
      message: {...OWN_TEXT, ...message},
    },
    VIEWER,
  );

test('names the sender of a delivered text', () => {
  expect(getPreview({message: {deliveries: [{status: 'delivered'}]}})).toEqual({
    text: 'You: At 10',
    isComment: false,
  });
});

test.each([
  ['undelivered', 'Not delivered'],
  ['unconfirmed', 'Delivery unconfirmed'],
])('warns of a text that is %s for one recipient', (status, alert) => {
  const deliveries = [{status: 'delivered'}, {status}];

  expect(getPreview({message: {deliveries}})).toMatchObject({alert});
});

test('says that a queued message is still sending', () => {
  expect(getPreview({message: {status: 'sending'}}).text).toBe(
    'Sending: At 10',
  );
});

test('shows a failed message in place of a draft', () => {
  expect(
    getPreview({draft: {text: 'Also'}, message: {status: 'failed'}}),
  ).toMatchObject({alert: 'Not sent', text: 'At 10'});
});

test('shows picked photos as a draft', () => {
  expect(getPreview({draft: {images: [{}, {}]}})).toMatchObject({
    alert: 'Draft',
    text: '2 photos',
  });
});
