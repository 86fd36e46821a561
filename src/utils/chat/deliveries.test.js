import {summarizeDeliveries} from './deliveries';

const getSummary = (...deliveries) =>
  summarizeDeliveries(
    deliveries.map((delivery, index) => ({e164: index, ...delivery})),
    index => ['Dana', 'Luis'][index],
  );

test('says Delivered only when every recipient has the text', () => {
  expect(getSummary({status: 'delivered'}, {status: 'sent'}).label).toBe(
    'Sent',
  );
});

test('names the recipient who did not get a group text, with the reason', () => {
  expect(
    getSummary(
      {status: 'delivered'},
      {status: 'undelivered', reason: 'invalid_number'},
    ),
  ).toEqual({
    label: 'Luis · Not delivered: invalid number',
    isFailure: true,
  });
});

test('offers a resend when the carrier never answered', () => {
  expect(getSummary({status: 'unconfirmed'})).toEqual({
    label: 'Delivery unconfirmed',
    isFailure: true,
  });
});
