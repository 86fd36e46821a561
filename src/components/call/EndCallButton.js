import {useState} from 'react';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import {useStores} from '../../hooks/useRuntime';
import {
  getOtherParticipants,
  getOwnParticipant,
} from '../../stores/call/callSelectors';
import ActionSheet from '../ActionSheet';
import RoundCallButton from './RoundCallButton';

const isConnected = participant => !participant.isRinging;

/** Hangs up. The organizer of a conference first chooses between leaving and ending it. */
const EndCallButton = ({call}) => {
  const {hangUpCall, endConference} = useStores().calls.getState();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const others = getOtherParticipants(call);
  const colleagues = others.filter(({party}) => party.userId);
  // Without a colleague the conference ends when its organizer leaves.
  const hasChoice =
    call.isConference &&
    getOwnParticipant(call)?.isOrganizer &&
    others.length > 1 &&
    colleagues.length > 0 &&
    others.some(isConnected);

  return (
    <>
      <RoundCallButton
        isEnding
        label="End call"
        size={useIsCompactHeight() ? 60 : 72}
        onPress={() =>
          hasChoice ? setIsSheetVisible(true) : hangUpCall(call.id)
        }
      />
      <ActionSheet
        isVisible={isSheetVisible}
        actions={[
          {
            label: 'Leave conference',
            description: colleagues.some(isConnected)
              ? 'A colleague becomes the organizer'
              : undefined,
            icon: 'exit-outline',
            onPress: () => hangUpCall(call.id),
          },
          {
            label: 'End for everyone',
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => endConference(call.id),
          },
        ]}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default EndCallButton;
