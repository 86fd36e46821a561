import {View} from 'react-native';
import {useElapsedSeconds} from '../../hooks/call/useElapsedSeconds';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useIsOffline, useStore, useStores} from '../../hooks/useRuntime';
import {describeCallParty} from '../../utils/call/callParty';
import {joinDetails} from '../../utils/joinDetails';
import {formatTimer} from '../../utils/formatTime';
import ChipRow from '../ChipRow';
import Touchable from '../Touchable';
import Typography from '../Typography';
import ParkIcon from './ParkIcon';

const ParkSlotButton = ({parkSlot}) => {
  const {calls} = useStores();
  const {name} = describeCallParty(parkSlot.party, usePartyResolver());
  const elapsedSeconds = useElapsedSeconds(Date.parse(parkSlot.parkedAt));

  return (
    <Touchable
      aria-label={`Pick up ${name} from slot ${parkSlot.slot}`}
      onPress={() => calls.getState().retrieveParkedCall(parkSlot)}
      className="min-h-11 justify-center">
      <View className="min-h-9 flex-row items-center gap-2 rounded-control bg-warning-soft px-3">
        <ParkIcon size={13} color="warning" letterColor="warning-soft" />
        <Typography variant="label" color="warning" isTabular>
          {joinDetails(
            `Slot ${parkSlot.slot}`,
            name,
            formatTimer(elapsedSeconds),
          )}
        </Typography>
      </View>
    </Touchable>
  );
};

/** The organization's parked calls. Pressing one picks it up. */
const ParkIndicators = () => {
  const parkSlots = useStore('parkSlots', state => state.parkSlots);
  const isOffline = useIsOffline();

  if (parkSlots.length === 0 || isOffline) {
    return null;
  }
  return (
    <ChipRow>
      {parkSlots.map(parkSlot => (
        <ParkSlotButton key={parkSlot.callId} parkSlot={parkSlot} />
      ))}
    </ChipRow>
  );
};

export default ParkIndicators;
