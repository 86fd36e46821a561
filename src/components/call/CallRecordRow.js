import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStartCall} from '../../hooks/useStartCall';
import {describeRecord, getCallBackTargets} from '../../utils/call/callParty';
import {getRecordSummary, getVoicemailSummary} from '../../utils/call/callText';
import {formatClockTime} from '../../utils/formatTime';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import Typography from '../Typography';

// Below this width, in points at the default text size, the time goes under the icon
// and the summary of a voicemail is shortened.
const MIN_INLINE_TIME_WIDTH = 350;

const DIRECTION_NAMES = {in: 'Incoming', out: 'Outgoing', missed: 'Incoming'};

const AttachmentButton = ({record, title}) => {
  const navigation = useNavigation();
  const {id: callId, voicemail} = record;

  if (!voicemail) {
    return (
      <IconButton
        icon="document-text-outline"
        size={20}
        label={`Transcript of call with ${title}`}
        onPress={() => navigation.navigate('Transcript', {callId})}
      />
    );
  }
  return (
    <View>
      <IconButton
        icon="recording-outline"
        label={`${voicemail.isHeard ? 'Voicemail' : 'New voicemail'} from ${title}`}
        onPress={() => navigation.navigate('Voicemail', {callId})}
      />
      {!voicemail.isHeard && (
        <Badge
          pointerEvents="none"
          className="absolute right-1.5 top-1 scale-[0.65]"
        />
      )}
    </View>
  );
};

/** One call of the history. Pressing it plays its voicemail, or calls back one person. */
const CallRecordRow = ({record, onShowActions}) => {
  const navigation = useNavigation();
  const startCall = useStartCall();
  const {title, avatar} = describeRecord(record, usePartyResolver());
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_INLINE_TIME_WIDTH;
  const summary = getRecordSummary(record);
  const time = formatClockTime(record.startedAt);
  const targets = getCallBackTargets(record);
  const hasAttachment = Boolean(record.voicemail || record.transcriptId);
  const isMissed =
    record.direction === 'missed' && record.endReason !== 'declined';
  const handleLongPress = () => onShowActions(record);

  const handlePress = () => {
    if (record.voicemail) {
      navigation.navigate('Voicemail', {callId: record.id});
    } else if (targets.length === 1) {
      startCall({targets});
    } else {
      handleLongPress();
    }
  };

  const timeLabel = (
    <Typography
      variant="caption"
      color="text-secondary"
      maxFontSizeMultiplier={1.3}
      className="min-w-[54px] text-right">
      {time}
    </Typography>
  );

  return (
    <ListRow
      aria-label={[
        title,
        DIRECTION_NAMES[record.direction],
        summary,
        time,
      ].join(', ')}
      leading={<Avatar {...avatar} />}
      title={title}
      titleColor={isMissed ? 'danger' : 'text'}
      subtitle={
        <>
          <View style={styles.directionIcon}>
            <Icon
              name={record.direction === 'out' ? 'arrow-up' : 'arrow-down'}
              size={14 * Math.min(fontScale, 1.4)}
              color="text-secondary"
            />
          </View>{' '}
          {isNarrow && record.voicemail
            ? getVoicemailSummary(record.voicemail)
            : summary}
        </>
      }
      trailing={!hasAttachment && timeLabel}
      action={
        hasAttachment && (
          <View
            className={clsx(
              'pr-2',
              isNarrow ? 'items-end' : 'flex-row items-center',
            )}>
            <AttachmentButton record={record} title={title} />
            <View
              pointerEvents="none"
              className={clsx(isNarrow && '-mt-2.5 pb-2.5')}>
              {timeLabel}
            </View>
          </View>
        )
      }
      onPress={handlePress}
      onLongPress={handleLongPress}
    />
  );
};

const styles = StyleSheet.create({
  directionIcon: {transform: [{translateY: 2}, {rotate: '45deg'}]},
});

export default memo(CallRecordRow);
