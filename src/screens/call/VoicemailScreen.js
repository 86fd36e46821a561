import Button from '../../components/Button';
import CallRecordHeader from '../../components/call/CallRecordHeader';
import RecordingPlayer from '../../components/call/RecordingPlayer';
import VoicemailTranscript from '../../components/call/VoicemailTranscript';
import Card from '../../components/Card';
import DeletionRow from '../../components/DeletionRow';
import EmptyState from '../../components/EmptyState';
import ListState from '../../components/ListState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SettingRow from '../../components/SettingRow';
import {useCallRecord} from '../../hooks/call/useCallRecord';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useIsOffline, useStores} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import {describeRecord, getCallBackTargets} from '../../utils/call/callParty';

const VoicemailDetails = ({record}) => {
  const closeScreen = useCloseScreen();
  const startCall = useStartCall();
  const isOffline = useIsOffline();
  const {downloadVoicemail, setVoicemailHeard, deleteVoicemail} =
    useStores().callHistory.getState();
  const {title} = describeRecord(record, usePartyResolver());
  const {isHeard, durationSec} = record.voicemail;
  const targets = getCallBackTargets(record);
  const marking = useAsyncAction(value => setVoicemailHeard(record.id, value), {
    failureText: 'Couldn’t mark the voicemail.',
  });

  const handleDelete = async () => {
    await deleteVoicemail(record.id);
    closeScreen();
  };

  const getUri = async () => {
    const uri = await downloadVoicemail(record.id);
    if (!isHeard && !isOffline) {
      marking.runAction(true);
    }
    return uri;
  };

  return (
    <>
      <OfflineBanner
        message="You can call back, mark or delete once you reconnect."
        className="mt-2"
      />
      <Card className="mt-2">
        <CallRecordHeader record={record} />
        <RecordingPlayer
          id={record.id}
          label="voicemail"
          getUri={getUri}
          durationSec={durationSec}
        />
      </Card>
      {record.transcriptId && <VoicemailTranscript callId={record.id} />}
      {targets.length > 0 && (
        <Button
          icon="call"
          label="Call back"
          disabled={isOffline}
          className="mt-4"
          onPress={() => startCall({targets})}
        />
      )}
      <Card className="mt-4">
        <SettingRow
          icon={isHeard ? 'ellipse-outline' : 'checkmark'}
          label={isHeard ? 'Mark as new' : 'Mark as heard'}
          trailing={null}
          disabled={isOffline}
          onPress={() => marking.runAction(!isHeard)}
        />
        <DeletionRow
          label="Delete voicemail"
          title={`Delete the voicemail from ${title}?`}
          message="The recording and its transcript are deleted from all your phones."
          onDelete={handleDelete}
        />
      </Card>
    </>
  );
};

const VoicemailScreen = ({route}) => {
  const {record, error, reload} = useCallRecord(route.params.callId);
  const hasVoicemail = Boolean(record?.voicemail);

  return (
    <ScreenContainer title="Voicemail" isGrouped isScrollable={hasVoicemail}>
      <ListState
        isLoading={!record}
        error={record ? null : error}
        errorTitle="Couldn’t load the voicemail"
        onRetry={reload}>
        {hasVoicemail ? (
          <VoicemailDetails record={record} />
        ) : (
          <EmptyState
            icon="recording-outline"
            title="No voicemail"
            message="This voicemail has been deleted."
          />
        )}
      </ListState>
    </ScreenContainer>
  );
};

export default VoicemailScreen;
