import clsx from 'clsx';
import sumBy from 'lodash/sumBy';
import {StyleSheet, View} from 'react-native';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useStore} from '../../../hooks/useRuntime';
import {
  isResendable,
  summarizeDeliveries,
} from '../../../utils/chat/deliveries';
import {getErrorMessage} from '../../../utils/errorMessages';
import {formatClockTime} from '../../../utils/formatTime';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import Typography from '../../Typography';

// Extends one line of caption text to a 44 pt touch target.
const HIT_SLOP = 14;
// A longer text can wrap, which would detach the separator from it.
const MAX_SEPARATED_TEXT_LENGTH = 24;

const StatusLine = ({text, isFailure = false, trailingIcon, action}) => {
  const color = isFailure ? 'danger' : 'text-secondary';
  const isSeparated = text.length <= MAX_SEPARATED_TEXT_LENGTH;
  return (
    <View
      testID="message-status"
      className={clsx(
        'max-w-full flex-row items-start gap-1 px-1.5 pt-1',
        action && 'pb-1',
      )}>
      {isFailure && (
        <Icon name="alert-circle" size={13} color={color} style={styles.icon} />
      )}
      <Typography variant="caption" color={color} className="shrink">
        {text}
      </Typography>
      {trailingIcon && (
        <View
          accessible
          role="img"
          aria-label={trailingIcon.label}
          className="self-center">
          <Icon name={trailingIcon.name} size={13} color={color} />
        </View>
      )}
      {action && isSeparated && (
        <Typography aria-hidden variant="caption" color={color}>
          ·
        </Typography>
      )}
      {action && (
        <Touchable
          hitSlop={HIT_SLOP}
          className={isSeparated ? 'ml-0' : 'ml-1.5'}
          onPress={() => action.onPress()}>
          <Typography
            variant="caption"
            weight="bold"
            color={isFailure ? 'danger' : 'link'}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
};

const FailedStatus = ({message: {clientId, error}}) => {
  const retryEntry = useStore('outbox', state => state.retryEntry);
  const hasReason = error && error.code !== 'server_unavailable';
  return (
    <StatusLine
      isFailure
      text={
        hasReason
          ? `Not sent: ${getErrorMessage(error).replace(/\.$/, '')}`
          : 'Not sent'
      }
      action={{label: 'Retry', onPress: () => retryEntry(clientId)}}
    />
  );
};

const UploadStatus = ({messages}) => {
  const discardEntries = useStore('outbox', state => state.discardEntries);
  const percent = useStore('outbox', ({uploadProgressById}) => {
    const sum = sumBy(messages, ({status, clientId}) =>
      status === 'sent' ? 1 : (uploadProgressById[clientId] ?? 0),
    );
    return Math.floor((sum / messages.length) * 100);
  });
  return (
    <StatusLine
      text={percent > 0 ? `Uploading ${percent}%` : 'Waiting to upload'}
      action={{
        label: 'Cancel',
        onPress: () => discardEntries(messages.map(({clientId}) => clientId)),
      }}
    />
  );
};

const DeliveryStatus = ({messages, isOwn, isVisible}) => {
  const {getName} = useViewer();
  const resendText = useStore('messages', state => state.resendText);
  const allDeliveries = messages.flatMap(({deliveries}) => deliveries);
  const {label, isFailure} = summarizeDeliveries(allDeliveries, e164 =>
    getName({e164}),
  );
  const isOptedOut = useStore('conversations', ({conversationsById}) => {
    const conversation = conversationsById[messages[0].conversationId];
    return allDeliveries
      .filter(isResendable)
      .some(({e164}) => conversation?.optedOutNumbers.includes(e164));
  });
  const {runAction: resendTexts} = useAsyncAction(
    async () => {
      for (const message of messages.filter(({deliveries}) =>
        deliveries.some(isResendable),
      )) {
        await resendText(message.id);
      }
    },
    {failureText: 'Couldn’t resend the text.'},
  );

  if (isFailure) {
    return (
      <StatusLine
        isFailure
        text={label}
        action={isOwn && !isOptedOut && {label: 'Resend', onPress: resendTexts}}
      />
    );
  }
  return (
    isVisible && (
      <StatusLine
        text={
          isOwn ? `${formatClockTime(messages[0].sentAt)} · ${label}` : label
        }
      />
    )
  );
};

/** The line under a bubble. It shows for each unsent or failed message, and otherwise ends a group. */
const MessageStatus = ({row: {messages, endsGroup}, isOwn, showsTime}) => {
  const [message] = messages;
  const failedMessage = messages.findLast(({status}) => status === 'failed');

  if (failedMessage) {
    return <FailedStatus message={failedMessage} />;
  }
  if (messages.some(({status}) => status === 'sending')) {
    return message.attachment ? (
      <UploadStatus messages={messages} />
    ) : (
      <StatusLine text="Sending…" />
    );
  }
  if (message.deliveries) {
    return (
      <DeliveryStatus messages={messages} isOwn={isOwn} isVisible={endsGroup} />
    );
  }
  return (
    endsGroup &&
    showsTime && (
      <StatusLine
        text={formatClockTime(message.sentAt)}
        trailingIcon={isOwn && {name: 'checkmark', label: 'Sent'}}
      />
    )
  );
};

const styles = StyleSheet.create({icon: {marginTop: 1}});

export default MessageStatus;
