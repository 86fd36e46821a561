import {View} from 'react-native';
import {useTranscript} from '../../hooks/call/useTranscript';
import Button from '../Button';
import SectionHeader from '../SectionHeader';
import Typography from '../Typography';

const getNotice = (transcript, error) => {
  if (!transcript) {
    return error ? 'Couldn’t load the transcript.' : 'Loading…';
  }
  const notices = {
    pending: 'Transcribing…',
    failed: 'Transcript unavailable',
    ready: 'No speech was recognized.',
  };
  return notices[transcript.status];
};

const VoicemailTranscript = ({callId}) => {
  const {transcript, error, reload} = useTranscript(callId);
  const text = transcript?.segments.map(segment => segment.text).join(' ');

  return (
    <>
      <SectionHeader title="Transcript" />
      <View className="items-start rounded-card bg-surface p-4">
        <Typography selectable color={text ? 'text' : 'text-secondary'}>
          {text || getNotice(transcript, error)}
        </Typography>
        {error && !transcript && (
          <Button
            variant="link"
            label="Retry"
            className="-mb-3 -ml-2"
            onPress={reload}
          />
        )}
      </View>
    </>
  );
};

export default VoicemailTranscript;
