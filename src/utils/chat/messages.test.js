import {getMessagePermissions} from './messages';

const OWN_MESSAGE = {senderId: 'ben', kind: 'text', status: 'sent'};

test.each([
  ['an own message', OWN_MESSAGE, true],
  ['an own comment', {...OWN_MESSAGE, kind: 'comment'}, true],
  ['a colleague’s message', {...OWN_MESSAGE, senderId: 'mei'}, false],
  [
    'a text to a customer',
    {...OWN_MESSAGE, deliveries: [{status: 'sent'}]},
    false,
  ],
])(
  'decides whether %s can be edited and deleted',
  (description, message, isAllowed) => {
    expect(getMessagePermissions(message, 'ben', true)).toMatchObject({
      canEdit: isAllowed,
      canDelete: isAllowed,
    });
  },
);
