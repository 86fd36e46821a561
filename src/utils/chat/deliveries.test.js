import {summarizeDeliveries} from './deliveries';

const summarize = (...deliveries) =>
  summarizeDeliveries(
    deliveries.map((delivery, index) => ({e164: index, ...delivery})),
    index => ['Dana', 'Luis'][index],
  );

test('says Delivered only when every recipient has the text', () => {
  expect(summarize({status: 'delivered'}, {status: 'sent'}).label).toBe('Sent');
});

test('names the recipient who did not get a group text, with the reason', () => {
  expect(
    summarize(
      {status: 'delivered'},
      {status: 'undelivered', reason: 'invalid_number'},
    ),
  ).toEqual({
    label: 'Luis · Not delivered: invalid number',
    isFailure: true,
  });
});

test('offers a resend when the carrier never answered', () => {
  expect(summarize({status: 'unconfirmed'})).toEqual({
    label: 'Delivery unconfirmed',
    isFailure: true,
  });
});
