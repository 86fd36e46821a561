import {View} from 'react-native';
import {useViewer} from '../../hooks/chat/useViewer';
import {useIsOffline} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import {canCallNumber} from '../../utils/chat/externalNumbers';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

/** A dial button for each external participant of an SMS thread. */
const DialChips = ({numbers}) => {
  const startCall = useStartCall();
  const isOffline = useIsOffline();
  const {getName} = useViewer();
  const callableNumbers = numbers.filter(canCallNumber);

  if (callableNumbers.length === 0) {
    return null;
  }
  return (
    <View className="-mx-1 py-0.5">
      <ChipRow>
        {callableNumbers.map(e164 => (
          <Chip
            key={e164}
            icon="call"
            disabled={isOffline}
            label={getName({e164})}
            aria-label={`Call ${getName({e164})}`}
            onPress={() => startCall({number: e164})}
          />
        ))}
      </ChipRow>
    </View>
  );
};

export default DialChips;
