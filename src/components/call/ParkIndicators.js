import {View} from 'react-native';
import {useElapsedSeconds} from '../../hooks/call/useElapsedSeconds';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {
  useIsOffline,
  useSession,
  useStore,
  useStores,
} from '../../hooks/useRuntime';
import {describeCallParty} from '../../utils/call/callParty';
import {formatTimer} from '../../utils/formatTime';
import ChipRow from '../ChipRow';
import Touchable from '../Touchable';
import Typography from '../Typography';
import ParkIcon from './ParkIcon';

const TEXT_PROPS = {
  variant: 'label',
  color: 'warning',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.4,
};

const ParkSlotButton = ({parkSlot}) => {
  const {calls} = useStores();
  const {name} = describeCallParty(parkSlot.party, usePartyResolver());
  const elapsedSeconds = useElapsedSeconds(parkSlot.timerStartMs);

  return (
    <Touchable
      aria-label={`Pick up ${name} from slot ${parkSlot.slot}`}
      onPress={() => calls.getState().retrieveParkedCall(parkSlot)}
      className="min-h-11 max-w-[288px] justify-center">
      <View className="min-h-9 flex-row items-center gap-2 rounded-control bg-warning-soft px-3">
        <ParkIcon size={13} color="warning" letterColor="warning-soft" />
        <View className="shrink flex-row">
          <Typography {...TEXT_PROPS} className="shrink">
            Slot {parkSlot.slot} · {name}
          </Typography>
          <Typography {...TEXT_PROPS} isTabular className="shrink-0 pl-1">
            · {formatTimer(elapsedSeconds)}
          </Typography>
        </View>
      </View>
    </Touchable>
  );
};

/** The organization's parked calls. Pressing one picks it up. */
const ParkIndicators = () => {
  const userId = useSession(state => state.user?.id);
  // A user whom a colleague has parked cannot pick themselves up.
  const parkSlots = useStore('parkSlots', state => state.parkSlots).filter(
    ({party}) => party.userId !== userId,
  );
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
