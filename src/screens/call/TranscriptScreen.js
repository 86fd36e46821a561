import {useMemo} from 'react';
import HeaderButton from '../../components/HeaderButton';
import CallRecordHeader from '../../components/call/CallRecordHeader';
import TranscriptSummary from '../../components/call/TranscriptSummary';
import TranscriptViewer from '../../components/call/TranscriptViewer';
import EmptyState from '../../components/EmptyState';
import ListState from '../../components/ListState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useCallRecord} from '../../hooks/call/useCallRecord';
import {useTranscript} from '../../hooks/call/useTranscript';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useServices} from '../../hooks/useRuntime';
import {describeRecord} from '../../utils/call/callParty';
import {
  formatTranscriptText,
  getTranscriptFileName,
  nameSpeakers,
} from '../../utils/call/transcriptText';

const EMPTY_STATES = {
  pending: {
    icon: 'hourglass-outline',
    title: 'Transcribing this call',
    message: 'The text will appear here as soon as it’s ready.',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'Transcript unavailable',
    message: 'This call could not be transcribed.',
  },
  ready: {
    icon: 'document-text-outline',
    title: 'Nothing to transcribe',
    message: 'No speech was recognized in this call.',
  },
};

const TranscriptScreen = ({route}) => {
  const {callId, startMs} = route.params;
  const {share} = useServices();
  const resolveParty = usePartyResolver();
  const {
    record,
    error: recordError,
    reload: reloadRecord,
  } = useCallRecord(callId);
  const {
    transcript,
    error: transcriptError,
    isReadingCache,
    reload: reloadTranscript,
  } = useTranscript(callId);
  const isLoaded = Boolean(record && transcript);
  const [segments, summarySegments] = useMemo(
    () =>
      isLoaded
        ? [transcript.segments, transcript.summarySegments].map(list =>
            nameSpeakers(list, record, resolveParty),
          )
        : [[], []],
    [isLoaded, transcript, record, resolveParty],
  );
  const hasText = segments.length > 0;

  const sharing = useAsyncAction(() =>
    share.shareTextFile({
      name: getTranscriptFileName(
        describeRecord(record, resolveParty).title,
        record.startedAt,
      ),
      mimeType: 'text/plain',
      content: formatTranscriptText(segments),
    }),
  );

  const handleRetry = () => {
    reloadRecord();
    reloadTranscript();
  };

  const header = record && (
    <>
      <CallRecordHeader record={record} />
      {summarySegments.length > 0 && (
        <TranscriptSummary segments={summarySegments} />
      )}
    </>
  );

  return (
    <ScreenContainer
      title="Transcript"
      headerRight={
        hasText && (
          <HeaderButton
            textVariant="secondary"
            label="Share TXT"
            onPress={sharing.runAction}
          />
        )
      }>
      {isLoaded && (
        <OfflineBanner message="This is the copy saved on your phone." />
      )}
      {!hasText && header}
      {!isReadingCache && (
        <ListState
          isLoading={!isLoaded}
          error={isLoaded ? null : (transcriptError ?? recordError)}
          errorTitle="Couldn’t load the transcript"
          onRetry={handleRetry}>
          {hasText ? (
            <TranscriptViewer
              header={header}
              segments={segments}
              startMs={startMs}
            />
          ) : (
            <EmptyState {...EMPTY_STATES[transcript?.status]} />
          )}
        </ListState>
      )}
    </ScreenContainer>
  );
};

export default TranscriptScreen;
