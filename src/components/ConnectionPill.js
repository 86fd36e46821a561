import {useSession, useStore} from '../hooks/useRuntime';
import Pill from './Pill';

// The pill shares one line with the title and the buttons of a header.
const MAX_TEXT_SCALE = 1.1;

const selectExtensionNumber = ({user}) =>
  user?.extensions.find(({id}) => id === user.defaultExtensionId)?.number;

/** Shows the user's default extension while it can ring, and the connection state otherwise. */
const ConnectionPill = () => {
  const status = useStore('connection', state => state.status);
  const extensionNumber = useSession(selectExtensionNumber);

  if (status !== 'online') {
    return (
      <Pill
        dot="offline"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        label={status === 'offline' ? 'Offline' : 'Connecting'}
      />
    );
  }
  return (
    <Pill
      dot="available"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      tone="primary"
      label={extensionNumber ? `Ext. ${extensionNumber}` : 'Online'}
    />
  );
};

export default ConnectionPill;
