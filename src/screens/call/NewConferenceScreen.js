import PeopleSelection from '../../components/call/PeopleSelection';
import ScreenContainer from '../../components/ScreenContainer';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useStartCall} from '../../hooks/useStartCall';

const NewConferenceScreen = () => {
  const startCall = useStartCall();
  const closeScreen = useCloseScreen();

  const handleSubmit = async targets => {
    if (await startCall({targets})) {
      closeScreen();
    }
  };

  return (
    <ScreenContainer title="New conference">
      <PeopleSelection verb="Call" onSubmit={handleSubmit} />
    </ScreenContainer>
  );
};

export default NewConferenceScreen;
