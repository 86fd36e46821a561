/** The background class and the colour tokens of each kind of bubble. */
const BUBBLE_TONES = {
  own: {
    className: 'bg-primary',
    color: 'on-primary',
    detailColor: 'on-primary',
    linkColor: 'on-primary',
  },
  teammate: {
    className: 'bg-primary-soft',
    color: 'text',
    detailColor: 'text-secondary',
    linkColor: 'link',
  },
  received: {
    className: 'bg-control-background',
    color: 'text',
    detailColor: 'text-secondary',
    linkColor: 'link',
  },
  comment: {
    className: 'bg-warning-soft',
    color: 'text',
    detailColor: 'warning',
    linkColor: 'link',
  },
};

/** A teammate's text to a customer sits on the company's side, like one's own. */
export const getBubbleLayout = (message, userId) => {
  const isOwn = message.senderId === userId;
  const isTeammateText = !isOwn && Boolean(message.deliveries);
  const tones = [
    message.kind === 'comment' && BUBBLE_TONES.comment,
    isOwn && BUBBLE_TONES.own,
    isTeammateText && BUBBLE_TONES.teammate,
  ];
  return {
    isOwn,
    isOutgoing: isOwn || isTeammateText,
    tone: tones.find(Boolean) ?? BUBBLE_TONES.received,
  };
};
