import {useState} from 'react';
import ActionSheet from '../../components/ActionSheet';
import TransferCandidates from '../../components/call/TransferCandidates';
import PeoplePicker from '../../components/contact/PeoplePicker';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useCallablePeople} from '../../hooks/call/useCallablePeople';
import {useTransferCandidates} from '../../hooks/call/useTransferCandidates';
import {useOnlineAction} from '../../hooks/useOnlineAction';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStore, useStores} from '../../hooks/useRuntime';
import {describeCall, describeCallParty} from '../../utils/call/callParty';

const TransferSheet = ({call, target, isVisible, onClose}) => {
  const {transferCall, startConsultation} = useStores().calls.getState();
  const resolveParty = usePartyResolver();
  const requireOnline = useOnlineAction();
  const callerName = describeCall(call, resolveParty).title;
  const targetName = describeCallParty(target, resolveParty).name;

  return (
    <ActionSheet
      isVisible={isVisible}
      title={`Transfer ${callerName} to ${targetName}`}
      actions={[
        {
          label: 'Transfer now',
          description: 'The call comes back to you if nobody answers',
          icon: 'arrow-redo-outline',
          onPress: () => transferCall(call.id, target),
        },
        {
          label: 'Ask first',
          description: `${callerName} waits on hold while you talk`,
          icon: 'chatbubbles-outline',
          onPress: () => startConsultation(call.id, target),
        },
      ].map(requireOnline)}
      onClose={onClose}
    />
  );
};

/** CallEventSubscriber closes this screen when the transfer ends the call or starts another. */
const CallTransferScreen = ({route}) => {
  const {callId} = route.params;
  const call = useStore('calls', state => state.callsById[callId]);
  const candidates = useTransferCandidates(callId);
  const pickerProps = useCallablePeople(
    [call, ...candidates]
      .flatMap(listedCall => listedCall?.participants ?? [])
      .map(({party}) => party),
  );
  const [sheet, setSheet] = useState(null);

  return (
    <ScreenContainer isCallScreen hasHeader title="Transfer to">
      <OfflineBanner message="You can transfer once you reconnect." />
      <PeoplePicker
        {...pickerProps}
        header={<TransferCandidates callId={callId} candidates={candidates} />}
        onPick={target => setSheet({target, isVisible: true})}
      />
      {call && sheet && (
        <TransferSheet
          {...sheet}
          call={call}
          onClose={() => setSheet({...sheet, isVisible: false})}
        />
      )}
    </ScreenContainer>
  );
};

export default CallTransferScreen;
