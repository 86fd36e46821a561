import {describeAlert} from './describeAlert';

const describeMessage = (fields, category = 'message') =>
  describeAlert({category, message: {conversationTitle: '', ...fields}}, 'Mei');

test.each([
  ['message', 'direct', '', 'Mei'],
  ['message', 'group', 'Quarter close', 'Mei in Quarter close'],
  ['mention', 'channel', 'field-team', 'Mei mentioned you in #field-team'],
])(
  'titles a %s in a %s',
  (category, conversationType, conversationTitle, expected) => {
    expect(
      describeMessage({conversationType, conversationTitle}, category).title,
    ).toBe(expected);
  },
);

test.each([
  [undefined, 'New message'],
  [{kind: 'image', body: ''}, 'Photo'],
  [{kind: 'comment', body: 'Booked'}, 'Internal comment: Booked'],
])('describes the preview %j as %s', (preview, expected) => {
  expect(describeMessage({preview}).body).toBe(expected);
});

test('gives a voicemail the id of its missed call', () => {
  const describeCall = category => describeAlert({category, callId: 'call-1'});

  expect(describeCall('voicemail').id).toBe(describeCall('missed_call').id);
});
