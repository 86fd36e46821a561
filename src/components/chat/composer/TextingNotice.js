import {useViewer} from '../../../hooks/chat/useViewer';
import Banner from '../../Banner';

const BANNER_CLASSES = 'mx-3 my-1';

/** Explains why a text cannot be sent, or that it will not go as a group. */
const TextingNotice = ({
  conversation,
  rules: {restriction, isSentSeparately},
}) => {
  const {getName} = useViewer();

  if (restriction === 'sms_opted_out') {
    const names = conversation.optedOutNumbers.map(e164 => getName({e164}));
    return (
      <Banner
        tone="danger"
        icon="hand-left-outline"
        title={`${names.join(', ')} replied STOP`}
        message="You can text again after they reply START. Calls and internal comments still work."
        className={BANNER_CLASSES}
      />
    );
  }
  if (restriction) {
    return (
      <Banner
        icon="chatbox-outline"
        title="Texting isn’t set up"
        message="Ask your phone provider to turn it on. Internal comments still work."
        className={BANNER_CLASSES}
      />
    );
  }
  return (
    isSentSeparately && (
      <Banner
        tone="neutral"
        icon="people-outline"
        title="Texts go to each person separately"
        message="They won’t see each other, and replies arrive in their own threads."
        className={BANNER_CLASSES}
      />
    )
  );
};

export default TextingNotice;
