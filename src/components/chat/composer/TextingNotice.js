import {useViewer} from '../../../hooks/chat/useViewer';
import {useStore} from '../../../hooks/useRuntime';
import {MAX_SMS_RECIPIENT_COUNT} from '../../../utils/chat/limits';
import Banner from '../../Banner';

const NOTICES_BY_RESTRICTION = {
  sms_not_configured: {
    icon: 'chatbox-outline',
    title: 'Texting isn’t set up',
    message:
      'Ask your phone provider to turn it on. Internal comments still work.',
  },
  sms_recipient_unreachable: {
    icon: 'chatbox-outline',
    title: 'This sender can’t receive replies',
    message: 'Internal comments still work.',
  },
  sms_too_many_recipients: {
    icon: 'people-outline',
    title: `Texts can go to up to ${MAX_SMS_RECIPIENT_COUNT} people`,
    message:
      'Start a new text with a smaller group. Internal comments still work.',
  },
};

const SEPARATE_TEXTS_NOTICE = {
  tone: 'neutral',
  icon: 'people-outline',
  title: 'Texts go to each person separately',
  message:
    'They won’t see each other, and replies arrive in their own threads.',
};

const getNotice = (
  {restriction, isSentSeparately},
  {optedOutNames, blockedNames},
) => {
  if (restriction === 'sms_opted_out') {
    return {
      tone: 'danger',
      icon: 'hand-left-outline',
      title: `${optedOutNames} replied STOP`,
      message:
        'You can text again after they reply START. Calls and internal comments still work.',
    };
  }
  if (restriction) {
    return NOTICES_BY_RESTRICTION[restriction];
  }
  if (blockedNames) {
    return {
      icon: 'ban-outline',
      title: `You blocked ${blockedNames}`,
      message: 'You won’t get their replies while they’re blocked.',
    };
  }
  return isSentSeparately ? SEPARATE_TEXTS_NOTICE : null;
};

/** Explains why a text cannot be sent, or what is unusual about sending it. */
const TextingNotice = ({
  conversation: {externalNumbers, optedOutNumbers},
  rules,
}) => {
  const {getName} = useViewer();
  const blockEntries = useStore('blockList', state => state.entriesByNumber);
  const joinNames = numbers => numbers.map(e164 => getName({e164})).join(', ');
  const notice = getNotice(rules, {
    optedOutNames: joinNames(optedOutNumbers),
    blockedNames: joinNames(externalNumbers.filter(e164 => blockEntries[e164])),
  });

  return notice && <Banner {...notice} className="mx-3 my-1" />;
};

export default TextingNotice;
