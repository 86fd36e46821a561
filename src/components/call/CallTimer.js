import {useElapsedSeconds} from '../../hooks/call/useElapsedSeconds';
import {formatTimer} from '../../utils/formatTime';

/** The text of a running timer, for use inside a Typography. */
const CallTimer = ({startMs}) => formatTimer(useElapsedSeconds(startMs), 2);

export default CallTimer;
