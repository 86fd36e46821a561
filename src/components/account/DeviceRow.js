import {useState} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {formatDayAndTime} from '../../utils/formatTime';
import ConfirmModal from '../ConfirmModal';
import IconButton from '../IconButton';
import SettingRow from '../SettingRow';

const DeviceRow = ({session}) => {
  const revokeSession = useStore('devices', state => state.revokeSession);
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = session.deviceName || 'Unnamed device';
  const {runAction: handleConfirm, isPending} = useAsyncAction(
    () => {
      setIsConfirming(false);
      return revokeSession(session.id);
    },
    {failureText: 'Couldn’t sign out that device.'},
  );

  return (
    <>
      <SettingRow
        icon="phone-portrait-outline"
        label={name}
        description={
          session.isCurrent
            ? 'This phone'
            : `Signed in · ${formatDayAndTime(session.createdAt)}`
        }
        trailing={
          !session.isCurrent && (
            <IconButton
              icon="log-out-outline"
              color="danger"
              label={`Sign out ${name}`}
              disabled={isPending || isOffline}
              className="-my-1 -mr-2"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmModal
        isVisible={isConfirming}
        isDestructive
        title={`Sign out ${name}?`}
        message="It will stop getting your calls and messages, and its drafts and downloads will be removed."
        confirmLabel="Sign out"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeviceRow;
