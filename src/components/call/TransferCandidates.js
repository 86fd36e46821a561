import {useShallow} from 'zustand/react/shallow';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStore, useStores} from '../../hooks/useRuntime';
import {selectOngoingCalls} from '../../stores/call/callSelectors';
import {describeCall} from '../../utils/call/callParty';
import Avatar from '../Avatar';
import Chip from '../Chip';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const isCandidate = call =>
  call.state === 'held' &&
  call.purpose === 'conversation' &&
  call.participants.length === 2;

/** The user's held calls, to any of which the call with callId can be connected. */
const TransferCandidates = ({callId}) => {
  const {completeTransfer} = useStores().calls.getState();
  const resolveParty = usePartyResolver();
  const candidates = useStore('calls', useShallow(selectOngoingCalls)).filter(
    call => call.id !== callId && isCandidate(call),
  );

  const renderCandidate = call => {
    const {title, subtitle, avatar} = describeCall(call, resolveParty);
    return (
      <ListRow
        key={call.id}
        leading={<Avatar {...avatar} />}
        title={title}
        subtitle={subtitle}
        action={
          <Chip
            label="Connect"
            tone="primary"
            aria-label={`Connect to ${title}`}
            maxFontSizeMultiplier={1.2}
            className="mr-2"
            onPress={() =>
              completeTransfer({callId, consultationCallId: call.id})
            }
          />
        }
      />
    );
  };

  return (
    candidates.length > 0 && (
      <>
        <SectionHeader title="On hold" />
        {candidates.map(renderCandidate)}
      </>
    )
  );
};

export default TransferCandidates;
