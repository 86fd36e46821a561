import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStore, useStores} from '../../hooks/useRuntime';
import {describeCall} from '../../utils/call/callParty';
import Button from '../Button';
import CallCard, {CallCardChip} from './CallCard';
import {MAX_CALL_TEXT_SCALE} from './callTextScale';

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
        maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}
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
        <CallCardChip
          label="Swap"
          aria-label={`Swap to ${title}`}
          onPress={() => setHeld(call.id, false)}
        />
      )}
      {canMerge && (
        <CallCardChip
          label="Merge"
          aria-label={`Merge with ${title}`}
          onPress={() => mergeCalls(call.id)}
        />
      )}
      {!isHeld && (
        <CallCardChip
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
