import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStores} from '../../hooks/useRuntime';
import {describeCall} from '../../utils/call/callParty';
import Avatar from '../Avatar';
import Chip from '../Chip';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

/** The user's held calls, to any of which the call with callId can be connected. */
const TransferCandidates = ({callId, candidates}) => {
  const {completeTransfer} = useStores().calls.getState();
  const resolveParty = usePartyResolver();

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
