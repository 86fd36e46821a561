import {useStore} from '../../hooks/useRuntime';
import {selectCallMedia} from '../../stores/call/callMediaStore';
import {describeCallState} from '../../utils/call/callText';
import Typography from '../Typography';
import {MAX_CALL_TEXT_SCALE} from './callTextScale';
import CallTimer from './CallTimer';

/** The call's timer after prefix, and below it what the call is doing. */
const CallStatusLine = ({call, prefix}) => {
  const isReconnecting = useStore(
    'callMedia',
    state => selectCallMedia(state, call.id).isReconnecting,
  );
  const status = describeCallState(call, {isReconnecting});
  const isWaiting = isReconnecting || call.state === 'held';

  return (
    <>
      {Boolean(call.timerStartMs) && (
        <Typography
          role="timer"
          isTabular
          maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}
          {...(prefix
            ? {color: 'text-secondary'}
            : {variant: 'title', weight: 'medium'})}
          className="mt-1 text-center">
          {prefix && `${prefix} · `}
          <CallTimer startMs={call.timerStartMs} />
        </Typography>
      )}
      {status && (
        <Typography
          role="status"
          accessibilityLiveRegion="polite"
          weight="medium"
          color={isWaiting ? 'warning' : 'text'}
          maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}
          className="mt-1 text-center">
          {status}
        </Typography>
      )}
    </>
  );
};

export default CallStatusLine;
