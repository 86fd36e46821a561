import {CommonActions} from '@react-navigation/native';
import PeopleSelection from '../../components/call/PeopleSelection';
import ScreenContainer from '../../components/ScreenContainer';
import {useStartCall} from '../../hooks/useStartCall';

const NewConferenceScreen = ({navigation, route}) => {
  const startCall = useStartCall();

  const handleSubmit = async targets => {
    if (await startCall({targets})) {
      // The in-call screen is on top by now, so the action names the route to remove.
      navigation.dispatch({
        ...CommonActions.goBack(),
        source: route.key,
        target: navigation.getState().key,
      });
    }
  };

  return (
    <ScreenContainer title="New conference">
      <PeopleSelection verb="Call" onSubmit={handleSubmit} />
    </ScreenContainer>
  );
};

export default NewConferenceScreen;
