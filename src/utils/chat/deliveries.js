/** From the status that most needs the sender's attention to the least. */
const STATUS_PRIORITY = [
  'undelivered',
  'unconfirmed',
  'queued',
  'sent',
  'delivered',
];

const STATUS_LABELS = {
  queued: 'Waiting for carrier',
  sent: 'Sent',
  delivered: 'Delivered',
  undelivered: 'Not delivered',
  unconfirmed: 'Delivery unconfirmed',
};

const REASON_LABELS = {
  invalid_number: 'invalid number',
  unreachable: 'phone unreachable',
  expired: 'phone off too long',
  rejected: 'refused by carrier',
  opted_out: 'they replied STOP',
  too_large: 'picture too large',
};

export const describeDelivery = ({status, reason}) =>
  REASON_LABELS[reason]
    ? `${STATUS_LABELS[status]}: ${REASON_LABELS[reason]}`
    : STATUS_LABELS[status];

export const isResendable = ({status}) =>
  status === 'undelivered' || status === 'unconfirmed';

const findPriorityStatus = deliveries =>
  STATUS_PRIORITY.find(status =>
    deliveries.some(delivery => delivery.status === status),
  );

/** Returns undefined unless a recipient may lack the text. */
export const describeDeliveryFailure = deliveries =>
  STATUS_LABELS[findPriorityStatus(deliveries.filter(isResendable))];

/**
 * Sums up the recipients of one text as `{label, isFailure}`.
 * `getName(e164)` names those affected when others received it.
 */
export const summarizeDeliveries = (deliveries, getName) => {
  const status = findPriorityStatus(deliveries);
  const affected = deliveries.filter(delivery => delivery.status === status);
  const isFailure = isResendable(affected[0]);
  const label = describeDelivery(affected[0]);
  if (!isFailure || affected.length === deliveries.length) {
    return {label, isFailure};
  }
  const names = new Set(affected.map(({e164}) => getName(e164)));
  return {label: `${[...names].join(', ')} · ${label}`, isFailure};
};
