import PeopleSelection from '../../components/call/PeopleSelection';
import ScreenContainer from '../../components/ScreenContainer';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useStore, useStores} from '../../hooks/useRuntime';

const CallInviteScreen = ({route}) => {
  const {callId} = route.params;
  const closeScreen = useCloseScreen();
  const {inviteParticipants} = useStores().calls.getState();
  const call = useStore('calls', state => state.callsById[callId]);

  const handleSubmit = async targets => {
    if (await inviteParticipants(callId, targets)) {
      closeScreen();
    }
  };

  return (
    <ScreenContainer isCallScreen hasHeader title="Add to call">
      <PeopleSelection
        verb="Add"
        offlineMessage="You can add people once you reconnect."
        parties={call?.participants.map(({party}) => party)}
        onSubmit={handleSubmit}
      />
    </ScreenContainer>
  );
};

export default CallInviteScreen;
