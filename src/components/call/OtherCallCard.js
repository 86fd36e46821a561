import {View} from 'react-native';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStore, useStores} from '../../hooks/useRuntime';
import {describeCall} from '../../utils/call/callParty';
import Avatar from '../Avatar';
import Button from '../Button';
import Chip from '../Chip';
import Typography from '../Typography';

/** A call that waits while currentCall is on screen, with what can be done with the two. */
const OtherCallCard = ({call, currentCall}) => {
  const {setHeld, mergeCalls, completeTransfer, endCall} =
    useStores().calls.getState();
  const transfer = useStore('calls', state => state.transfer);
  const {title, avatar} = describeCall(call, usePartyResolver());
  const completion = useAsyncAction(() => completeTransfer(transfer));
  const isHeld = call.state === 'held';
  const isTransferring = [call, currentCall].every(({id}) =>
    [transfer?.callId, transfer?.consultationCallId].includes(id),
  );
  const canSwap = isHeld && currentCall.state !== 'ringing';
  const canMerge = canSwap && currentCall.purpose === 'conversation';

  return (
    <View className="mx-4 mb-2 flex-row flex-wrap items-center justify-end gap-x-2 rounded-card bg-surface px-3 py-1.5">
      <View className="min-h-11 min-w-[112px] flex-1 flex-row items-center gap-2.5">
        <Avatar {...avatar} size={34} />
        <View className="flex-1">
          <Typography variant="secondary" weight="semibold" numberOfLines={1}>
            {title}
          </Typography>
          <Typography variant="caption" color="warning">
            {isHeld ? 'On hold' : 'Waiting'}
          </Typography>
        </View>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end gap-x-2">
        {canSwap && (
          <Chip
            label="Swap"
            aria-label={`Swap to ${title}`}
            onPress={() => setHeld(call.id, false)}
          />
        )}
        {canMerge && (
          <Chip
            label="Merge"
            aria-label={`Merge with ${title}`}
            onPress={() => mergeCalls(call.id)}
          />
        )}
        {!isHeld && (
          <Chip
            label="End"
            tone="danger"
            aria-label={`End call with ${title}`}
            onPress={() => endCall(call.id)}
          />
        )}
      </View>
      {isTransferring && currentCall.purpose === 'conversation' && (
        <Button
          label="Complete transfer"
          icon="arrow-redo"
          isLoading={completion.isPending}
          className="mb-1.5 mt-1 w-full"
          onPress={completion.runAction}
        />
      )}
    </View>
  );
};

export default OtherCallCard;
