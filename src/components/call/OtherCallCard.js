import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStore, useStores} from '../../hooks/useRuntime';
import {describeCall} from '../../utils/call/callParty';
import Button from '../Button';
import Chip from '../Chip';
import CallCard from './CallCard';

/** A call that waits while currentCall is on screen, with what can be done with the two. */
const OtherCallCard = ({call, currentCall}) => {
  const {setHeld, mergeCalls, completeTransfer, hangUpCall} =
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

  const transferButton = isTransferring &&
    currentCall.purpose === 'conversation' && (
      <Button
        label="Complete transfer"
        icon="arrow-redo"
        isLoading={completion.isPending}
        className="mb-1.5 mt-1 w-full"
        onPress={completion.runAction}
      />
    );

  return (
    <CallCard
      title={title}
      avatar={avatar}
      status={isHeld ? 'On hold' : 'Waiting'}
      statusColor="warning"
      footer={transferButton}>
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
          onPress={() => hangUpCall(call.id)}
        />
      )}
    </CallCard>
  );
};

export default OtherCallCard;
