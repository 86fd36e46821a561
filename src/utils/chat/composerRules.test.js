import {getComposerRules} from './composerRules';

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
