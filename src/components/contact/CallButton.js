import {useIsOffline} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import IconButton from '../IconButton';

/** Calls target, which is {userId} or {number}. The screen's offline banner explains its disabled state. */
const CallButton = ({name, target}) => {
  const startCall = useStartCall();
  return (
    <IconButton
      icon="call-outline"
      label={`Call ${name}`}
      disabled={useIsOffline()}
      onPress={() => startCall(target)}
    />
  );
};

export default CallButton;
