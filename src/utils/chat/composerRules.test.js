import {describeLength, getComposerRules} from './composerRules';

const SMS_THREAD = {
  type: 'sms_group',
  externalNumbers: ['+12025550143'],
  optedOutNumbers: [],
};
const CAPABILITIES = {sms: true, mms: true};

test('refuses attachments in comment mode', () => {
  expect(
    getComposerRules(SMS_THREAD, true, CAPABILITIES).attachmentRestriction,
  ).toBe('comment_attachment_not_allowed');
});

test('refuses pictures before the upload when MMS is not set up', () => {
  expect(
    getComposerRules(SMS_THREAD, false, {sms: true, mms: false})
      .attachmentRestriction,
  ).toBe('mms_not_configured');
});

test('allows a comment after STOP', () => {
  const thread = {...SMS_THREAD, optedOutNumbers: SMS_THREAD.externalNumbers};

  expect(getComposerRules(thread, true, CAPABILITIES).restriction).toBeNull();
});

const getTextRules = externalNumbers =>
  getComposerRules({...SMS_THREAD, externalNumbers}, false, CAPABILITIES);

test.each([
  ['a short code', ['24273'], null],
  ['an alphanumeric sender', ['ACME'], 'sms_recipient_unreachable'],
  ['ten numbers', Array(10).fill('+12025550143'), 'sms_too_many_recipients'],
])('decides whether %s can be texted', (description, numbers, expected) => {
  expect(getTextRules(numbers).restriction).toBe(expected);
});

test.each([
  [10, undefined],
  [150, '10 left · 1 SMS'],
  [161, '145 left · 2 SMS'],
])(
  'counts the segments of %i characters only near a limit',
  (length, expected) => {
    const rules = getTextRules(['+12025550143']);

    expect(describeLength('a'.repeat(length), rules)?.label).toBe(expected);
  },
);

test('counts no segments for a group text that goes as MMS', () => {
  const rules = getTextRules(['+12025550143', '+12025550144']);

  expect(describeLength('a'.repeat(161), rules)).toBeNull();
});
