import {useState} from 'react';
import {View} from 'react-native';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useRowLineCount} from '../../hooks/useRowLineCount';
import {useStore, useStores} from '../../hooks/useRuntime';
import {useShowsRowAvatar} from '../../hooks/useShowsRowAvatar';
import {selectCallMedia} from '../../stores/call/callMediaStore';
import {
  getOtherParticipants,
  getOwnParticipant,
} from '../../stores/call/callSelectors';
import {describeCallParty} from '../../utils/call/callParty';
import {joinDetails} from '../../utils/joinDetails';
import Avatar from '../Avatar';
import Card from '../Card';
import Chip from '../Chip';
import ConfirmModal from '../ConfirmModal';
import Icon from '../Icon';
import Typography from '../Typography';

const getActivity = (participant, isSpeaking) =>
  [
    participant.isRinging && {text: 'Ringing…'},
    participant.isReconnecting && {text: 'Reconnecting…', color: 'warning'},
    participant.isHolding && {text: 'On hold'},
    isSpeaking && {text: 'Speaking', color: 'success'},
  ].find(Boolean);

const ParticipantRow = ({call, participant, onRemove}) => {
  const {name, address, avatar} = describeCallParty(
    participant.party,
    usePartyResolver(),
  );
  const isSpeaking = useStore('callMedia', state =>
    selectCallMedia(state, call.id).speakingParticipantIds.includes(
      participant.id,
    ),
  );
  const lineCount = useRowLineCount();
  const showsAvatar = useShowsRowAvatar();
  const isOwn = participant.id === call.id;
  const role = joinDetails(
    isOwn && 'You',
    participant.isOrganizer && 'Organizer',
  );
  const activity = isOwn ? undefined : getActivity(participant, isSpeaking);
  const detail = activity?.text ?? (role || address);
  const isRemovable = !isOwn && getOwnParticipant(call).isOrganizer;

  return (
    <View
      role="listitem"
      className="min-h-[58px] flex-row items-center gap-3 px-3.5 py-1.5">
      {showsAvatar && <Avatar {...avatar} size={40} />}
      <View className="flex-1">
        <Typography weight="semibold" numberOfLines={lineCount}>
          {name}
        </Typography>
        {Boolean(detail) && (
          <Typography
            variant="caption"
            color={activity?.color ?? 'text-secondary'}
            numberOfLines={lineCount}>
            {detail}
          </Typography>
        )}
      </View>
      {participant.isMuted && (
        <View accessible role="img" aria-label="Muted">
          <Icon name="mic-off" size={19} color="text-secondary" />
        </View>
      )}
      {isRemovable && (
        <Chip
          label={participant.isRinging ? 'Cancel' : 'Remove'}
          aria-label={
            participant.isRinging ? `Cancel call to ${name}` : `Remove ${name}`
          }
          tone={participant.isRinging ? 'neutral' : 'danger'}
          maxFontSizeMultiplier={1.2}
          onPress={() => onRemove(participant, name)}
        />
      )}
    </View>
  );
};

const ParticipantList = ({call}) => {
  const {removeParticipant} = useStores().calls.getState();
  const [removal, setRemoval] = useState({isVisible: false});
  const participants = [
    getOwnParticipant(call),
    ...getOtherParticipants(call),
  ].filter(Boolean);
  const closeConfirmation = () => setRemoval({...removal, isVisible: false});

  const handleRemove = (participant, name) => {
    if (participant.isRinging) {
      removeParticipant(call.id, participant.id);
    } else {
      setRemoval({isVisible: true, participantId: participant.id, name});
    }
  };

  const handleConfirm = () => {
    closeConfirmation();
    removeParticipant(call.id, removal.participantId);
  };

  return (
    <>
      <View role="list" aria-label="Participants" className="mt-4 self-stretch">
        <Card>
          {participants.map(participant => (
            <ParticipantRow
              key={participant.id}
              call={call}
              participant={participant}
              onRemove={handleRemove}
            />
          ))}
        </Card>
      </View>
      <ConfirmModal
        isDestructive
        isVisible={removal.isVisible}
        title={`Remove ${removal.name}?`}
        message="Their call ends, and they can’t come back unless you add them again."
        confirmLabel="Remove"
        onConfirm={handleConfirm}
        onCancel={closeConfirmation}
      />
    </>
  );
};

export default ParticipantList;
