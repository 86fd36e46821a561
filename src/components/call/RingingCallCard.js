import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStores} from '../../hooks/useRuntime';
import {describeCall} from '../../utils/call/callParty';
import CallCard, {CallCardChip} from './CallCard';

/** A second call that keeps ringing while the user is back on the current one. */
const RingingCallCard = ({call}) => {
  const {answerCall, hangUpCall} = useStores().calls.getState();
  const {title, avatar} = describeCall(call, usePartyResolver());

  return (
    <CallCard
      title={title}
      avatar={avatar}
      status="Incoming call"
      statusColor="success">
      <CallCardChip
        label="Decline"
        tone="danger"
        aria-label={`Decline call from ${title}`}
        onPress={() => hangUpCall(call.id)}
      />
      <CallCardChip
        label="Accept"
        tone="success"
        aria-label={`Accept call from ${title}`}
        onPress={() => answerCall(call.id)}
      />
    </CallCard>
  );
};

export default RingingCallCard;
