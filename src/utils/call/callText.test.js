import {getEndNotice, getRecordSummary} from './callText';

test.each([
  [
    'Ext. 204 · 4 min 12 s',
    {direction: 'in', isAnswered: true, extension: '204', durationSec: 252},
  ],
  ['2 min 31 s', {direction: 'out', isAnswered: true, durationSec: 151}],
  [
    'Conference · 28 min',
    {direction: 'out', isAnswered: true, isConference: true, durationSec: 1680},
  ],
  [
    'Missed · Voicemail 0:24',
    {direction: 'missed', voicemail: {durationSec: 24}},
  ],
  [
    'Parked · 18 s',
    {direction: 'in', isAnswered: true, endReason: 'parked', durationSec: 18},
  ],
  ['Declined', {direction: 'missed', endReason: 'declined'}],
  ['No answer', {direction: 'out', endReason: 'no_answer'}],
  ['Call failed', {direction: 'out', endReason: 'carrier_unavailable'}],
])('summarizes a history row as "%s"', (expectedSummary, record) => {
  expect(getRecordSummary(record)).toBe(expectedSummary);
});

test('gives no notice for a call that only rang', () => {
  expect(
    getEndNotice({endReason: 'no_answer', wasRinging: true}),
  ).toBeUndefined();
});
